from wafira.feature import Feature
from wafira.transfers import incoming
from wafira.transfers.handlers import InterbankTransferHandler, InternalTransferHandler
from wafira.transfers.limits import TransferSettings
from wafira.transfers.routes import router
from wafira.transfers.schemas import IncomingTransferDetails

FEATURE = Feature(
    routers=[router],
    blueprints=[incoming.blueprint],
    payment_handlers=[InternalTransferHandler(), InterbankTransferHandler()],
    transaction_details=[IncomingTransferDetails],
    settings=[TransferSettings],
)
