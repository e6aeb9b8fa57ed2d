from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from wafira.database import Base, db


def test_migrations_and_models_agree(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Base.metadata) == []
