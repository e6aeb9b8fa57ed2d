import sqlalchemy as sa

from wafira.database import db


def test_migrations_and_models_agree(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_a_new_migration_leaves_the_brokers_tables_alone(app):
    with app.app_context():
        db.session.execute(sa.text("CREATE TABLE kombu_queue (id integer)"))
        db.session.commit()

        result = app.test_cli_runner().invoke(args=["db", "check"])

        db.session.execute(sa.text("DROP TABLE kombu_queue"))
        db.session.commit()
    assert result.exit_code == 0, result.output
