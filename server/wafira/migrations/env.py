from alembic import context

from wafira.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
