from wafira.api.router import Router
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.worship.models import PrayerSetting, QuranBookmark
from wafira.worship.schemas import WorshipSyncRequest, WorshipSyncResponse
from wafira.worship.service import merge_record

router = Router("worship", authenticate_customer)


@router.post("/worship/sync")
def synchronize_worship(body: WorshipSyncRequest) -> WorshipSyncResponse:
    """Merge the device's prayer setting and Qur'an bookmark, and return the newest of each."""
    customer_id = get_customer_id()
    return WorshipSyncResponse.model_validate(
        {
            "prayer_setting": merge_record(PrayerSetting, customer_id, body.prayer_setting),
            "quran_bookmark": merge_record(QuranBookmark, customer_id, body.quran_bookmark),
        }
    )
