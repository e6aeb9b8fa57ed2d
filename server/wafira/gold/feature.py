from wafira.feature import Feature
from wafira.gold.prices import REFRESH_INTERVAL, refresh_gold_price
from wafira.gold.routes import router
from wafira.gold.settings import GoldSettings
from wafira.gold.trading import GoldPurchaseHandler, GoldSaleHandler
from wafira.jobs import Job

FEATURE = Feature(
    routers=[router],
    payment_handlers=[GoldPurchaseHandler(), GoldSaleHandler()],
    jobs=[Job(refresh_gold_price, REFRESH_INTERVAL)],
    settings=[GoldSettings],
)
