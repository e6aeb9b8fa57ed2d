"""Billers: storing them, searching them and reading their customer numbers."""

import re
import unicodedata
from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import normalize_phone_number
from wafira.bills.errors import BillerUnavailableError, BillNumberInvalidError
from wafira.bills.models import Biller, BillerCategory, BillerSearchTerm, NumberFormat
from wafira.bills.schemas import BillerMatch, BillerMatchList, BillerResponse
from wafira.database import db
from wafira.errors import NotFoundError

MAX_RESULT_COUNT = 20
MIN_CODE_LENGTH = 3
MAX_CODE_LENGTH = 8
# Sorts after every character of a search term.
TERM_UPPER_BOUND = "{"


def get_biller(biller_id: UUID) -> Biller:
    biller = db.session.get(Biller, biller_id)
    if biller is None:
        raise NotFoundError(f"No biller {biller_id}")
    return biller


def get_enabled_biller(biller_id: UUID) -> Biller:
    biller = get_biller(biller_id)
    if not biller.is_enabled:
        raise BillerUnavailableError(f"Biller {biller.code} is disabled")
    return biller


def split_terms(text: str) -> list[str]:
    """Return lower-case ASCII words, with accents and apostrophes dropped."""
    plain_text = re.sub("['`\u2018\u2019\u0300-\u036f]", "", unicodedata.normalize("NFKD", text))
    return re.findall("[a-z0-9]+", plain_text.lower())


def create_search_terms(biller: Biller) -> list[BillerSearchTerm]:
    text = f"{biller.name} {biller.city or ''} {biller.code}"
    # "Al-Falah" is also typed as one word.
    terms = dict.fromkeys(split_terms(text) + split_terms(text.replace("-", "")))
    all_terms = "".join(f" {term}" for term in terms)
    return [
        BillerSearchTerm(
            category=biller.category, term=term, all_terms=all_terms, biller_id=biller.id
        )
        for term in terms
    ]


def store_billers(billers: Sequence[Biller]) -> None:
    """Insert or update billers, and rebuild their search terms."""
    db.session.add_all(billers)
    db.session.flush()
    biller_ids = [biller.id for biller in billers]
    db.session.execute(
        sa.delete(BillerSearchTerm).where(BillerSearchTerm.biller_id.in_(biller_ids))
    )
    db.session.add_all(
        term for biller in billers if biller.is_enabled for term in create_search_terms(biller)
    )
    db.session.flush()


def parse_digits(text: str) -> str | None:
    """Return the digits of a number typed or pasted with separators, leading zeros included."""
    digits = re.sub(
        "[\\s.\u200b-\u200f\u2010-\u2015\u202a-\u202e-]", "", unicodedata.normalize("NFKC", text)
    )
    return digits if re.fullmatch("[0-9]+", digits) else None


def has_valid_length(biller: Biller, digits: str) -> bool:
    return biller.min_digit_count <= len(digits) <= biller.max_digit_count


def normalize_customer_number(biller: Biller, text: str) -> str:
    """Return digits only: a phone number as 08…, a whole virtual account without its code."""
    if biller.number_format is NumberFormat.PHONE:
        try:
            return "0" + normalize_phone_number(text).removeprefix("+62")
        except ValueError as error:
            raise BillNumberInvalidError(f"customerNumber {error}") from None
    digits = parse_digits(text) or ""
    for candidate in (digits, digits.removeprefix(biller.code)):
        if has_valid_length(biller, candidate):
            return candidate
    raise BillNumberInvalidError(
        f"customerNumber must have {biller.min_digit_count} to {biller.max_digit_count} digits"
    )


def find_virtual_accounts(category: BillerCategory, digits: str) -> list[BillerMatch]:
    codes = [digits[:length] for length in range(MIN_CODE_LENGTH, MAX_CODE_LENGTH + 1)]
    billers = db.session.scalars(
        sa.select(Biller).where(Biller.code.in_(codes)).order_by(Biller.code)
    )
    return [
        BillerMatch(
            biller=BillerResponse.model_validate(biller),
            customer_number=digits.removeprefix(biller.code),
        )
        for biller in billers
        if biller.category is category
        and biller.is_enabled
        and has_valid_length(biller, digits.removeprefix(biller.code))
    ]


def find_billers_by_terms(
    category: BillerCategory, terms: Sequence[str], limit: int
) -> list[Biller]:
    """Each term must start a word of the biller. The longest term selects the index range."""
    longest_term = max(terms, key=len)
    hits = (
        sa.select(BillerSearchTerm)
        .where(
            BillerSearchTerm.category == category,
            BillerSearchTerm.term >= longest_term,
            BillerSearchTerm.term < longest_term + TERM_UPPER_BOUND,
            *(
                BillerSearchTerm.all_terms.contains(f" {term}")
                for term in set(terms) - {longest_term}
            ),
        )
        .order_by(BillerSearchTerm.term, BillerSearchTerm.all_terms)
        .limit(limit)
        .subquery()
    )
    statement = (
        sa.select(Biller)
        .join(hits, hits.c.biller_id == Biller.id)
        .order_by(hits.c.term, hits.c.all_terms)
    )
    return list(db.session.scalars(statement))


def search_billers(category: BillerCategory, search: str) -> BillerMatchList:
    digits = parse_digits(search)
    account_matches = find_virtual_accounts(category, digits) if digits else []
    limit = MAX_RESULT_COUNT + 1
    if terms := split_terms(search):
        billers = find_billers_by_terms(category, terms, limit)
    else:
        statement = sa.select(Biller).where(Biller.category == category, Biller.is_enabled)
        billers = list(db.session.scalars(statement.order_by(Biller.name).limit(limit)))
    # A biller repeats when two of its words start with the longest term.
    name_matches = [
        BillerMatch(biller=BillerResponse.model_validate(biller), customer_number=None)
        for biller in dict.fromkeys(billers[:MAX_RESULT_COUNT])
    ]
    return BillerMatchList(items=account_matches + name_matches, has_more=len(billers) == limit)
