from wafira.accounts.routes import router
from wafira.feature import Feature
from wafira.ledger.details import OpeningBalanceDetails

FEATURE = Feature(routers=[router], transaction_details=[OpeningBalanceDetails])
