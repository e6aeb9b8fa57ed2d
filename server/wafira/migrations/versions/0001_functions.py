"""Create the extensions and trigger functions."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.execute("""
        CREATE FUNCTION refuse_modification() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
        END $$
    """)
    op.execute("""
        CREATE FUNCTION check_entries_balance() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF EXISTS (SELECT FROM new_entries GROUP BY transaction_id HAVING sum(amount) <> 0) THEN
                RAISE EXCEPTION 'ledger entries of a transaction must sum to zero';
            END IF;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE FUNCTION publish_row() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('live_events', json_build_object(
                'room', NEW.customer_id, 'name', TG_ARGV[0], 'data', json_build_object('id', NEW.id)
            )::text);
            RETURN NULL;
        END $$
    """)
