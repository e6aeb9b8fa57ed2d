"""Statements of quotes and payments, which PostgreSQL parses and plans once per connection."""

from typing import Any
from uuid import uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import psycopg2

from wafira.database import db

# Writes parameters as $1, $2 and so on, as PREPARE needs them.
PREPARE_DIALECT = psycopg2.dialect(paramstyle="numeric_dollar")  # type: ignore[no-untyped-call]


class PreparedStatement:
    """psycopg2 prepares nothing by itself, so this sends SQL's PREPARE and EXECUTE.

    SQLAlchemy converts parameters and result columns as it does for `statement` itself, but it
    applies no column default.
    """

    def __init__(self, statement: sa.Select[*tuple[Any, ...]] | sa.UpdateBase | sa.TextualSelect):
        compiled = statement.compile(dialect=PREPARE_DIALECT)
        parameters = {name: compiled.binds[name] for name in compiled.positiontup or []}
        placeholders = ", ".join(f":{name}" for name in parameters)
        self.name = f"statement_{uuid4().hex}"
        self.prepare_sql = f"PREPARE {self.name} AS {compiled}"
        self.execute_clause = (
            sa.text(f"EXECUTE {self.name}({placeholders})")
            .bindparams(
                *(
                    sa.bindparam(name, item.value, item.type, required=item.required)
                    for name, item in parameters.items()
                )
            )
            .columns(*(sa.column(item.name, item.type) for item in statement.exported_columns))
        )

    def execute(self, **parameters: object) -> sa.CursorResult[*tuple[Any, ...]]:
        """Run in the session's transaction, after its pending changes."""
        session = db.session()
        session.flush()
        connection = session.connection()
        # A prepared statement outlasts a rollback, and `info` lasts as long as the connection.
        if self.name not in connection.info:
            connection.exec_driver_sql(self.prepare_sql)
            connection.info[self.name] = True
        return connection.execute(self.execute_clause, parameters)
