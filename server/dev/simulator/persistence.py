"""Keeps state classes marked `is_persistent` in the development database, across restarts."""

import pickle

import sqlalchemy as sa
from flask import Flask, Response

from dev.simulator.core import Simulator


def serialize_states(simulator: Simulator) -> bytes:
    with simulator.lock:
        return pickle.dumps(
            {
                key: state
                for key, state in simulator.states.items()
                if getattr(key, "is_persistent", False)
            }
        )


def persist_states(app: Flask, simulator: Simulator, engine: sa.Engine) -> None:
    with engine.connect() as connection:
        connection.exec_driver_sql(
            "CREATE TABLE IF NOT EXISTS dev.simulator AS SELECT NULL::bytea AS states"
        )
        if stored_states := connection.scalar(sa.text("SELECT states FROM dev.simulator")):
            simulator.states.update(pickle.loads(stored_states))
    saved_states = serialize_states(simulator)

    @app.after_request
    def save_states(response: Response) -> Response:
        nonlocal saved_states
        with simulator.lock:
            if (states := serialize_states(simulator)) != saved_states:
                with engine.connect() as connection:
                    connection.execute(
                        sa.text("UPDATE dev.simulator SET states = :states"), {"states": states}
                    )
                saved_states = states
        return response
