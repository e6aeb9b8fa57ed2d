"""Creating, emptying and dropping the databases of development, tests and benchmarks."""

from contextlib import closing

import psycopg2
import sqlalchemy as sa
from psycopg2 import sql

from dev.config import get_database_url
from wafira.database import Base, db


def get_sibling_url(database_name: str) -> str:
    """Return the address of another database on the development server."""
    url = sa.make_url(get_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def execute_on_server(statement: str, database_url: str) -> None:
    name = sql.Identifier(str(sa.make_url(database_url).database))
    with closing(psycopg2.connect(database_url, dbname="postgres")) as connection:
        connection.autocommit = True
        connection.cursor().execute(sql.SQL(statement).format(name))


def create_database(database_url: str) -> None:
    """Create it unless it exists, or exit with one line that says what to do."""
    try:
        psycopg2.connect(database_url).close()
        return
    except psycopg2.OperationalError as error:
        reason = str(error)
    if "role" in reason and "does not exist" in reason:
        raise SystemExit('No PostgreSQL role. Run: sudo -u postgres createuser --createdb "$USER"')
    if "does not exist" not in reason:
        cause = reason.splitlines()[0].rpartition(": ")[2]
        raise SystemExit(f"Cannot reach PostgreSQL ({cause}). Start it, or set DATABASE_URL.")
    try:
        execute_on_server("CREATE DATABASE {}", database_url)
    except psycopg2.errors.InsufficientPrivilege:
        raise SystemExit(
            "Your PostgreSQL role cannot create databases. Grant it CREATEDB."
        ) from None


def drop_database(database_url: str) -> None:
    execute_on_server("DROP DATABASE IF EXISTS {} WITH (FORCE)", database_url)


def clear_tables() -> None:
    """One statement deletes from every table, so foreign keys are checked only at its end."""
    tables = Base.metadata.tables.values()
    append_only_names = [table.name for table in tables if table.info.get("append_only")]
    deletes = ", ".join(f"clear_{table.name} AS (DELETE FROM {table.name})" for table in tables)
    statements = [
        *(f"ALTER TABLE {name} DISABLE TRIGGER USER" for name in append_only_names),
        f"WITH {deletes} SELECT",
        "SET CONSTRAINTS ALL IMMEDIATE",
        *(f"ALTER TABLE {name} ENABLE TRIGGER USER" for name in append_only_names),
    ]
    db.session.execute(sa.text(";".join(statements)))
    db.session.commit()
