"""Selling an overdue pawn's gold, on a reviewer's order."""

from wafira.api.schemas import LocalizedText
from wafira.clock import get_business_date
from wafira.context import get_config
from wafira.database import generate_id
from wafira.financing.errors import PawnSaleRefusedError
from wafira.financing.models import Pawn, PawnEntryKind, PawnStatus
from wafira.financing.pawn_rules import (
    allocate_repayment,
    calculate_grams_to_sell,
    get_first_sale_date,
)
from wafira.financing.pawns.notices import find_sale_notice_time, notify_about_pawn
from wafira.financing.pawns.schemas import PawnSaleDetails
from wafira.financing.pawns.service import add_entry, calculate_debt, reduce_debt
from wafira.formatting import format_date, format_grams
from wafira.gold.holdings import move_gold, remove_gold
from wafira.gold.models import GoldBucket, GoldPrice
from wafira.gold.prices import calculate_sell_value, get_tradable_gold_price
from wafira.gold.trading import GOLD_TRADING
from wafira.ledger.accounts import has_frozen_account
from wafira.ledger.models import Direction, TransactionType
from wafira.ledger.posting import Posting, TransactionDraft, record_transactions
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory


def find_sale_refusal(pawn: Pawn) -> str | None:
    """Return why the gold cannot be sold now, for the reviewer."""
    first_sale_date = get_first_sale_date(pawn.due_date)
    if pawn.status is not PawnStatus.ACTIVE:
        return "This pawn no longer holds gold."
    if get_business_date() < first_sale_date:
        return (
            "The grace period has not ended. The gold can be sold from "
            f"{format_date(first_sale_date)}."
        )
    if find_sale_notice_time(pawn) is None:
        return "The sale notice has not been sent to the customer."
    if has_frozen_account(pawn.customer_id):
        return "The customer cannot repay while an account is frozen. Unfreeze it first."
    return None


def price_sale(pawn: Pawn, price: GoldPrice) -> PawnSaleDetails:
    debt = calculate_debt(pawn)
    sold_grams = calculate_grams_to_sell(debt.total, pawn.grams, price.sell_per_gram)
    proceeds = calculate_sell_value(sold_grams, price)
    repayment = min(proceeds, debt.total)
    fee_part, principal_part = allocate_repayment(repayment, debt.storage_fee)
    return PawnSaleDetails(
        pawn_id=pawn.id,
        price_per_gram=price.sell_per_gram,
        sold_grams=sold_grams,
        returned_grams=pawn.grams - sold_grams,
        proceeds=proceeds,
        fee_part=fee_part,
        principal_part=principal_part,
        surplus=proceeds - repayment,
        shortfall=debt.total - repayment,
    )


def describe_sale(sale: PawnSaleDetails) -> LocalizedText:
    sold = format_grams(sale.sold_grams)
    if sale.shortfall:
        shortfall = format_rupiah(sale.shortfall)
        return LocalizedText(
            en=(
                f"We sold all {sold} of your pawned gold. {shortfall} is still owed, with no "
                "further fee."
            ),
            id=(
                f"Seluruh {sold} emas gadai Anda sudah dijual. Sisa utang {shortfall}, tanpa "
                "biaya tambahan."
            ),
        )
    returned = format_grams(sale.returned_grams)
    surplus = f" + {format_rupiah(sale.surplus)}" if sale.surplus else ""
    return LocalizedText(
        en=f"We sold {sold} to settle your pawn. Returned to you: {returned}{surplus}.",
        id=f"{sold} emas dijual untuk melunasi gadai. Dikembalikan: {returned}{surplus}.",
    )


def sell_pawned_gold(pawn: Pawn) -> PawnSaleDetails:
    """Under the customer lock, sell only the grams needed and return everything else."""
    if refusal := find_sale_refusal(pawn):
        raise PawnSaleRefusedError(refusal)
    sale = price_sale(pawn, get_tradable_gold_price())
    transaction_id = generate_id()
    postings = reduce_debt(pawn, sale.fee_part, sale.principal_part)
    add_entry(pawn, PawnEntryKind.SALE, -sale.proceeds, transaction_id)
    add_entry(pawn, PawnEntryKind.SURPLUS, sale.surplus, transaction_id)
    pawn.status = PawnStatus.SHORTFALL if sale.shortfall else PawnStatus.SOLD
    pawn.sold_grams = sale.sold_grams
    remove_gold(
        pawn.customer_id, sale.sold_grams, sale.proceeds, GoldBucket.PLEDGED, cause_id=pawn.id
    )
    if sale.returned_grams:
        move_gold(
            pawn.customer_id,
            sale.returned_grams,
            GoldBucket.PLEDGED,
            GoldBucket.FREE,
            cause_id=pawn.id,
        )
    record_transactions(
        TransactionDraft(
            id=transaction_id,
            customer_id=pawn.customer_id,
            account_id=pawn.account_id,
            type=TransactionType.FINANCING,
            direction=Direction.CREDIT,
            amount=sale.surplus,
            counterparty=get_config().bank_name,
            details=sale,
            postings=[*postings, Posting(GOLD_TRADING, -sale.proceeds)],
        )
    )
    title = LocalizedText(en="Your pawned gold was sold", id="Emas gadai Anda dijual")
    notify_about_pawn(pawn, NotificationCategory.TRANSACTION, title, describe_sale(sale))
    return sale
