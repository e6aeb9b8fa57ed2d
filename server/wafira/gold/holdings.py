"""The gram ledger: the only code that writes gold movements and holdings."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa

from wafira.customers.locking import lock_customer
from wafira.database import db
from wafira.gold.errors import InsufficientGoldError
from wafira.gold.models import GRAM_STEP, NO_GRAMS, GoldBucket, GoldHolding, GoldMovement
from wafira.gold.prices import calculate_sell_value, find_latest_gold_price
from wafira.live.events import publish_change
from wafira.money import round_proceeds

BUCKET_COLUMNS = {
    GoldBucket.FREE: GoldHolding.free_grams,
    GoldBucket.RESERVED: GoldHolding.reserved_grams,
    GoldBucket.PLEDGED: GoldHolding.pledged_grams,
}


def get_gold_holding(customer_id: UUID) -> GoldHolding:
    """Return the holding, or an unsaved empty one for a customer who never had gold."""
    holding = db.session.scalar(
        sa.select(GoldHolding)
        .where(GoldHolding.customer_id == customer_id)
        .execution_options(populate_existing=True)
    )
    return holding or GoldHolding(
        customer_id=customer_id,
        free_grams=NO_GRAMS,
        reserved_grams=NO_GRAMS,
        pledged_grams=NO_GRAMS,
        cost=0,
    )


def change_bucket(holding: GoldHolding, bucket: GoldBucket, change: Decimal) -> None:
    name = BUCKET_COLUMNS[bucket].key
    available_grams: Decimal = getattr(holding, name)
    if available_grams + change < 0:
        raise InsufficientGoldError(-change, available_grams)
    setattr(holding, name, available_grams + change)


def record_movement(movement: GoldMovement) -> None:
    if movement.grams <= 0 or movement.grams % GRAM_STEP:
        raise ValueError(f"grams must be a positive multiple of {GRAM_STEP}, not {movement.grams}")
    lock_customer(movement.customer_id)
    holding = get_gold_holding(movement.customer_id)
    previous_grams = holding.grams
    if movement.source:
        change_bucket(holding, movement.source, -movement.grams)
    else:
        holding.cost += movement.amount
    if movement.destination:
        change_bucket(holding, movement.destination, movement.grams)
    else:
        holding.cost = round_proceeds(holding.cost * holding.grams / previous_grams)
    db.session.add_all([holding, movement])
    db.session.flush()
    publish_change(movement.customer_id, "/gold")


def add_gold(
    customer_id: UUID,
    grams: Decimal,
    cost: int,
    bucket: GoldBucket = GoldBucket.FREE,
    *,
    cause_id: UUID | None = None,
) -> None:
    """Add bought grams. `cost` is their whole price, and changes the average cost."""
    record_movement(
        GoldMovement(
            customer_id=customer_id, destination=bucket, grams=grams, amount=cost, cause_id=cause_id
        )
    )


def remove_gold(
    customer_id: UUID,
    grams: Decimal,
    proceeds: int,
    bucket: GoldBucket = GoldBucket.FREE,
    *,
    cause_id: UUID | None = None,
) -> None:
    """Remove sold grams, keeping the average cost. Raise InsufficientGoldError when too few."""
    record_movement(
        GoldMovement(
            customer_id=customer_id, source=bucket, grams=grams, amount=proceeds, cause_id=cause_id
        )
    )


def move_gold(
    customer_id: UUID,
    grams: Decimal,
    source: GoldBucket,
    destination: GoldBucket,
    *,
    cause_id: UUID | None = None,
) -> None:
    """Raise InsufficientGoldError when `source` has too few grams."""
    record_movement(
        GoldMovement(
            customer_id=customer_id,
            source=source,
            destination=destination,
            grams=grams,
            amount=0,
            cause_id=cause_id,
        )
    )


def sum_movements(bucket: GoldBucket) -> sa.ColumnElement[Decimal]:
    change = sa.case(
        (GoldMovement.destination == bucket, GoldMovement.grams),
        (GoldMovement.source == bucket, -GoldMovement.grams),
    )
    return sa.func.coalesce(sa.func.sum(change), 0)


def find_mismatched_gold_holdings() -> Sequence[UUID]:
    """Return the customers with a bucket that differs from the sum of its movements."""
    mismatches = (column != sum_movements(bucket) for bucket, column in BUCKET_COLUMNS.items())
    return db.session.scalars(
        sa.select(GoldHolding.customer_id)
        .outerjoin(GoldMovement, GoldMovement.customer_id == GoldHolding.customer_id)
        .group_by(GoldHolding.id)
        .having(sa.or_(*mismatches))
    ).all()


def calculate_holding_value(holding: GoldHolding) -> int:
    """Value every bucket at the latest sell price; pledged gold is still the customer's."""
    price = find_latest_gold_price() if holding.grams else None
    return calculate_sell_value(holding.grams, price) if price else 0
