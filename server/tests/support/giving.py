from uuid import uuid4

import sqlalchemy as sa

from wafira.database import db
from wafira.giving.models import Campaign, CampaignCause, CampaignKind, Institution
from wafira.ledger.models import LedgerEntry

TEXT = {"en": "Clean water", "id": "Air bersih"}


def store_record(app, record):
    with app.app_context():
        db.session.add(record)
        db.session.commit()
    return str(record.id)


def create_institution(app, **fields):
    defaults = {"name": f"LAZ {uuid4().hex}", "description": TEXT, "zakat_licence_number": "1/2020"}
    return store_record(app, Institution(**(defaults | fields)))


def create_campaign(app, institution_id, **fields):
    defaults = {
        "kind": CampaignKind.DONATION,
        "cause": CampaignCause.WATER,
        "title": TEXT,
        "description": TEXT,
        "target": 1_000_000,
    }
    return store_record(app, Campaign(institution_id=institution_id, **(defaults | fields)))


def sum_payable_accounts(app):
    with app.app_context():
        statement = sa.select(LedgerEntry.bank_account, sa.func.sum(LedgerEntry.amount))
        statement = statement.where(LedgerEntry.bank_account.startswith("payable:"))
        return dict(db.session.execute(statement.group_by(LedgerEntry.bank_account)).all())
