"""Every domain of the application."""

from wafira.access.feature import FEATURE as ACCESS
from wafira.accounts.feature import FEATURE as ACCOUNTS
from wafira.auth.feature import FEATURE as AUTH
from wafira.bills.feature import FEATURE as BILLS
from wafira.bonds.feature import FEATURE as BONDS
from wafira.cards.feature import FEATURE as CARDS
from wafira.console.feature import FEATURE as CONSOLE
from wafira.customer_import.feature import FEATURE as CUSTOMER_IMPORT
from wafira.deposits.feature import FEATURE as DEPOSITS
from wafira.documents.feature import FEATURE as DOCUMENTS
from wafira.financing.feature import FEATURE as FINANCING
from wafira.funds.feature import FEATURE as FUNDS
from wafira.giving.feature import FEATURE as GIVING
from wafira.gold.feature import FEATURE as GOLD
from wafira.hajj.feature import FEATURE as HAJJ
from wafira.inbox.feature import FEATURE as INBOX
from wafira.notifications.feature import FEATURE as NOTIFICATIONS
from wafira.onboarding.feature import FEATURE as ONBOARDING
from wafira.operations.feature import FEATURE as OPERATIONS
from wafira.payments.feature import FEATURE as PAYMENTS
from wafira.portfolio.feature import FEATURE as PORTFOLIO
from wafira.profile.feature import FEATURE as PROFILE
from wafira.promotions.feature import FEATURE as PROMOTIONS
from wafira.qr.feature import FEATURE as QR
from wafira.reviews.feature import FEATURE as REVIEWS
from wafira.statements.feature import FEATURE as STATEMENTS
from wafira.support.feature import FEATURE as SUPPORT
from wafira.transactions.feature import FEATURE as TRANSACTIONS
from wafira.transfers.feature import FEATURE as TRANSFERS
from wafira.worship.feature import FEATURE as WORSHIP
from wafira.zakat.feature import FEATURE as ZAKAT

FEATURES = [
    ACCESS,
    ACCOUNTS,
    AUTH,
    BILLS,
    BONDS,
    CARDS,
    CONSOLE,
    CUSTOMER_IMPORT,
    DEPOSITS,
    DOCUMENTS,
    FINANCING,
    FUNDS,
    GIVING,
    GOLD,
    HAJJ,
    INBOX,
    NOTIFICATIONS,
    ONBOARDING,
    OPERATIONS,
    PAYMENTS,
    PORTFOLIO,
    PROFILE,
    PROMOTIONS,
    QR,
    REVIEWS,
    STATEMENTS,
    SUPPORT,
    TRANSACTIONS,
    TRANSFERS,
    WORSHIP,
    ZAKAT,
]
