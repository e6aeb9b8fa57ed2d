from uuid import UUID

from wafira.live.events import publish_change


def publish_financing_change(customer_id: UUID) -> None:
    publish_change(customer_id, "/financing")
