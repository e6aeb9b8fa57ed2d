from dev.customers import SampleCustomer
from dev.feature import DevFeature
from wafira.database import db
from wafira.promotions.models import Promotion, PromotionDestination, PromotionTheme


def seed_promotions(_: SampleCustomer) -> None:
    db.session.add_all(
        [
            Promotion(
                title={"en": "Save in gold from 0,01 gram", "id": "Tabung emas mulai 0,01 gram"},
                subtitle={"en": "Buy and sell at any time", "id": "Beli dan jual kapan saja"},
                destination=PromotionDestination.INVEST_TAB,
                theme=PromotionTheme.GOLD,
                position=1,
            ),
            Promotion(
                title={"en": "Start saving for hajj", "id": "Mulai menabung haji"},
                subtitle={
                    "en": "Set it once, and it runs monthly",
                    "id": "Atur sekali, jalan tiap bulan",
                },
                destination=PromotionDestination.WORSHIP_TAB,
                theme=PromotionTheme.GREEN,
                position=2,
            ),
        ]
    )


DEV_FEATURE = DevFeature(seed_history=seed_promotions)
