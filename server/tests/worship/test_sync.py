import pytest

PRAYER_SETTING = {
    "method": "umm_al_qura",
    "city": None,
    "lat": 21.42,
    "lng": 39.83,
    "reminders": {"fajr": True, "dhuhr": False, "asr": False, "maghrib": True, "isha": False},
    "hijriOffsetDays": -1,
    "updatedAt": "2027-01-12T02:00:00Z",
}


def send_bookmark(customer, *, surah=2, ayah=282, updated_at="2027-01-12T02:00:00Z"):
    bookmark = {"surah": surah, "ayah": ayah, "updatedAt": updated_at}
    return customer.post("/worship/sync", quranBookmark=bookmark)


def test_prayer_setting_is_returned_to_a_device_without_changes(customer):
    customer.post("/worship/sync", prayerSetting=PRAYER_SETTING)

    assert customer.post("/worship/sync").json == {
        "prayerSetting": PRAYER_SETTING,
        "quranBookmark": None,
    }


@pytest.mark.parametrize(
    ("updated_at", "expected_ayah"),
    [("2027-01-12T02:30:00Z", 5), ("2027-01-12T01:30:00Z", 282)],
    ids=["newer", "older"],
)
def test_latest_bookmark_is_kept(customer, updated_at, expected_ayah):
    send_bookmark(customer)

    response = send_bookmark(customer, ayah=5, updated_at=updated_at)

    assert response.json["quranBookmark"]["ayah"] == expected_ayah


def test_future_timestamp_does_not_block_later_changes(customer, clock):
    send_bookmark(customer, updated_at="2099-01-01T00:00:00Z")
    clock.advance(minutes=1)

    response = send_bookmark(customer, ayah=5, updated_at=clock.now.isoformat())

    assert response.json["quranBookmark"]["ayah"] == 5


def test_bookmark_is_not_shared_between_customers(customer, create_customer):
    send_bookmark(customer)

    assert create_customer().post("/worship/sync").json["quranBookmark"] is None


@pytest.mark.parametrize(("surah", "ayah"), [(0, 1), (115, 1), (1, 0), (1, 8), (2, 287)])
def test_nonexistent_ayah_is_refused(customer, surah, ayah):
    assert send_bookmark(customer, surah=surah, ayah=ayah).json["code"] == "INVALID_REQUEST"


@pytest.mark.parametrize(
    "change", [{"lat": 91}, {"lng": None}, {"city": "Bandung"}, {"hijriOffsetDays": 2}]
)
def test_invalid_prayer_setting_is_refused(customer, change):
    response = customer.post("/worship/sync", prayerSetting=PRAYER_SETTING | change)

    assert response.json["code"] == "INVALID_REQUEST"
