from alembic import context

from wafira.database import Base, db


def is_own_object(name: str | None, type_: str, _: object) -> bool:
    """Celery keeps its `kombu_*` tables in the database when that is its broker."""
    return not (type_ == "table" and str(name).startswith("kombu_"))


with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_own_object
    )
    with context.begin_transaction():
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
