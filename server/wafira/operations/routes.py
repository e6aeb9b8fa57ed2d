import sqlalchemy as sa

from wafira.api.router import Router, allow_anyone
from wafira.api.schemas import ApiModel
from wafira.database import db

router = Router("operations", allow_anyone)


class Health(ApiModel):
    status: str


@router.get("/health")
def get_health() -> Health:
    """Answer 200 when the database answers."""
    db.session.execute(sa.select(1))
    return Health(status="ok")
