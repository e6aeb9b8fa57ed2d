from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import StrictBool

from wafira.api.schemas import ApiModel, LocalizedText, RequestModel
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink


class NotificationResponse(ApiModel):
    id: UUID
    created_at: datetime
    category: NotificationCategory
    title: LocalizedText
    body: LocalizedText
    link: AppLink | None
    read_at: datetime | None


class NotificationPage(ApiModel):
    items: list[NotificationResponse]
    next_cursor: UUID | None


class UnreadNotificationCount(ApiModel):
    unread_count: int


class NotificationSettings(ApiModel):
    muted_categories: list[NotificationCategory]


class NotificationSettingRequest(RequestModel):
    category: Literal["transaction", "reminder", "application"]
    is_muted: StrictBool
