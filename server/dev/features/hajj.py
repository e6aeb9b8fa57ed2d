"""Invented pilgrimage packages, and a hajj plan that has run for some months."""

from datetime import timedelta

from dev.customers import SampleCustomer
from dev.feature import DevFeature
from dev.payments import pay_sample_quote, rewind_clock
from wafira.clock import get_business_date
from wafira.database import db
from wafira.hajj.models import PilgrimageKind, PilgrimagePackage
from wafira.hajj.payments import quote_hajj_deposit
from wafira.hajj.plans import authorize_plan
from wafira.hajj.runs import run_due_hajj_plans
from wafira.hajj.schemas import HajjPlanRequest

PLAN_AGE_DAYS = 130
PLAN_DAY = 5
INCLUSIONS = {
    "en": "Return flights\nVisa and insurance\nHotels in Makkah and Madinah\nMeals and a guide",
    "id": "Tiket pesawat\nVisa dan asuransi\nHotel di Makkah dan Madinah\nMakan dan pembimbing",
}


def seed_catalog() -> None:
    today = get_business_date()
    shared_fields = {"inclusions": INCLUSIONS, "contact_phone": "021 5550 0142"}
    db.session.add_all(
        [
            PilgrimagePackage(
                kind=PilgrimageKind.UMRAH,
                name={"en": "Umrah Economy", "id": "Umrah Hemat"},
                description={
                    "en": "Three-star hotels with a shuttle to the Haram. Four to a room.",
                    "id": "Hotel bintang tiga dengan bus ke Masjidil Haram. Sekamar berempat.",
                },
                organizer="Safar Barakah Tour",
                price=28_500_000,
                day_count=9,
                departure_city="Jakarta",
                departure_date=today + timedelta(days=75),
                **shared_fields,
            ),
            PilgrimagePackage(
                kind=PilgrimageKind.UMRAH,
                name={"en": "Umrah Comfort", "id": "Umrah Nyaman"},
                description={
                    "en": "A direct flight and five-star hotels a short walk from the mosques.",
                    "id": "Penerbangan langsung dan hotel bintang lima dekat masjid.",
                },
                organizer="Nusa Haramain",
                price=41_900_000,
                day_count=12,
                departure_city="Surabaya",
                departure_date=today + timedelta(days=240),
                **shared_fields,
            ),
            PilgrimagePackage(
                kind=PilgrimageKind.HAJJ,
                name={"en": "Special Hajj", "id": "Haji Khusus"},
                description={
                    "en": "A shorter waiting list than the regular hajj, in a small group.",
                    "id": "Masa tunggu lebih singkat dari haji reguler, dalam rombongan kecil.",
                },
                organizer="Nusa Haramain",
                price=215_000_000,
                day_count=26,
                departure_city="Jakarta",
                **shared_fields,
            ),
        ]
    )


def seed_history(customer: SampleCustomer) -> None:
    assert customer.pin
    with rewind_clock(timedelta(days=PLAN_AGE_DAYS)):
        pay_sample_quote(customer, quote_hajj_deposit(customer.customer_id, 9_000_000))
        request = HajjPlanRequest(
            monthly_amount=500_000,
            day_of_month=PLAN_DAY,
            source_account_id=customer.account_id,
            pin=customer.pin,
        )
        authorize_plan(customer.customer_id, request)
    for age_days in reversed(range(PLAN_AGE_DAYS)):
        with rewind_clock(timedelta(days=age_days)):
            if get_business_date().day == PLAN_DAY:
                run_due_hajj_plans()


DEV_FEATURE = DevFeature(seed_catalog=seed_catalog, seed_history=seed_history)
