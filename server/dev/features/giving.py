"""Invented institutions and campaigns."""

from datetime import timedelta

import sqlalchemy as sa

from dev.customers import SampleCustomer
from dev.feature import DevFeature
from dev.payments import pay_sample_quote, rewind_clock
from wafira.clock import get_business_date
from wafira.database import db
from wafira.giving.models import Campaign, CampaignCause, CampaignKind, Institution
from wafira.giving.schemas import GivingQuoteRequest
from wafira.giving.service import quote_gift
from wafira.zakat.models import ZakatBasis
from wafira.zakat.payments import quote_zakat
from wafira.zakat.schemas import ZakatQuoteRequest


def create_campaigns(
    amanah: Institution, cahaya: Institution, tirta: Institution
) -> list[Campaign]:
    today = get_business_date()
    return [
        Campaign(
            institution=amanah,
            kind=CampaignKind.INFAQ,
            cause=CampaignCause.FOOD,
            title={
                "en": "Friday meals for daily workers",
                "id": "Makan Jumat untuk pekerja harian",
            },
            description={
                "en": "Every Friday, partner kitchens serve 400 hot meals at five markets.",
                "id": "Setiap Jumat, dapur mitra menyajikan 400 porsi makan di lima pasar.",
            },
            target=60_000_000,
            collected=12_450_000,
            donation_count=318,
        ),
        Campaign(
            institution=tirta,
            kind=CampaignKind.DONATION,
            cause=CampaignCause.WATER,
            title={"en": "Clean water for Sumba", "id": "Air bersih untuk Sumba"},
            description={
                "en": "A well and a solar pump will save 240 families a two-hour walk.",
                "id": "Sumur dan pompa surya agar 240 keluarga tak lagi berjalan dua jam.",
            },
            target=180_000_000,
            collected=151_300_000,
            donation_count=2_064,
            ends_on=today + timedelta(days=21),
        ),
        Campaign(
            institution=amanah,
            kind=CampaignKind.INFAQ,
            cause=CampaignCause.MOSQUE,
            title={"en": "A new roof for Masjid An-Nur", "id": "Atap baru Masjid An-Nur"},
            description={
                "en": "The village mosque in Garut needs a new roof before the rains.",
                "id": "Masjid desa di Garut ini perlu atap baru sebelum musim hujan.",
            },
            target=95_000_000,
            collected=38_720_000,
            donation_count=571,
            ends_on=today + timedelta(days=60),
        ),
        Campaign(
            institution=cahaya,
            kind=CampaignKind.DONATION,
            cause=CampaignCause.EDUCATION,
            title={"en": "Scholarships for 100 orphans", "id": "Beasiswa 100 anak yatim"},
            description={
                "en": "One year of school fees, books and uniforms for children in Lombok.",
                "id": "Biaya sekolah, buku, dan seragam setahun untuk anak-anak di Lombok.",
            },
            target=250_000_000,
            collected=162_500_000,
            donation_count=1_287,
            ends_on=today + timedelta(days=45),
        ),
    ]


def seed_catalog() -> None:
    amanah = Institution(
        name="LAZ Amanah Umat",
        zakat_licence_number="SAMPLE-114/2021",
        description={
            "en": "Food, health and places of worship",
            "id": "Pangan, kesehatan, dan rumah ibadah",
        },
    )
    cahaya = Institution(
        name="LAZ Cahaya Ilmu",
        zakat_licence_number="SAMPLE-087/2019",
        description={
            "en": "Schooling for orphans and the poor",
            "id": "Pendidikan yatim dan duafa",
        },
    )
    tirta = Institution(
        name="Yayasan Tirta Nusa",
        description={"en": "Clean water for villages", "id": "Air bersih untuk desa"},
    )
    db.session.add_all(create_campaigns(amanah, cahaya, tirta))


def seed_history(customer: SampleCustomer) -> None:
    campaign = db.session.scalars(sa.select(Campaign).order_by(Campaign.target)).first()
    assert campaign
    income = ZakatQuoteRequest(
        basis=ZakatBasis.INCOME, assets=14_000_000, institution_id=campaign.institution_id
    )
    for age_days in (68, 37, 7):
        with rewind_clock(timedelta(days=age_days)):
            pay_sample_quote(customer, quote_zakat(customer.customer_id, income))
    with rewind_clock(timedelta(days=4, hours=5)):
        gift = GivingQuoteRequest(campaign_id=campaign.id, amount=50_000)
        pay_sample_quote(customer, quote_gift(customer.customer_id, gift))


DEV_FEATURE = DevFeature(seed_catalog=seed_catalog, seed_history=seed_history)
