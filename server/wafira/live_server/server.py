"""The live-update process: forwards PostgreSQL notifications to customers' sockets."""

import json
import logging
import select
from contextlib import closing

import psycopg2
from flask import Flask
from flask_socketio import SocketIO, join_room

from wafira.auth.sessions import SESSION_REVOKED_EVENT, authenticate_token
from wafira.errors import ApiError
from wafira.live.events import CHANNEL, EVERYONE_ROOM

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
IDLE_CHECK_INTERVAL_SECONDS = 30
MAX_CLIENT_MESSAGE_BYTE_COUNT = 4096


def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(str(token))
    except ApiError:
        return False
    for room in (session.customer_id, session.id, EVERYONE_ROOM):
        join_room(str(room))
    return True


def forward_event(socketio: SocketIO, payload: str) -> None:
    event = json.loads(payload)
    socketio.emit(event["name"], event["data"], to=event["room"])
    if event["name"] == SESSION_REVOKED_EVENT:
        server = socketio.server  # type: ignore[attr-defined]
        for socket_id, _ in list(server.manager.get_participants("/", event["room"])):
            server.disconnect(socket_id)


def listen_for_events(socketio: SocketIO, database_url: str) -> None:
    with closing(psycopg2.connect(database_url)) as connection:
        connection.autocommit = True
        connection.cursor().execute(f"LISTEN {CHANNEL}")
        # Events are not replayed, so clients refetch whatever changed while nothing listened.
        socketio.emit("changed", {"pathPrefix": "/"}, to=EVERYONE_ROOM)
        while True:
            readable, _, _ = select.select([connection], [], [], IDLE_CHECK_INTERVAL_SECONDS)
            if readable:
                connection.poll()
            else:
                connection.cursor().execute("SELECT 1")
            while connection.notifies:
                forward_event(socketio, connection.notifies.pop(0).payload)


def keep_listening(socketio: SocketIO, database_url: str) -> None:
    while True:
        try:
            listen_for_events(socketio, database_url)
        except psycopg2.Error:
            logger.warning("Lost the database connection; reconnecting")
            socketio.sleep(RECONNECT_DELAY_SECONDS)


def attach_live_updates(app: Flask, database_url: str) -> SocketIO:
    socketio = SocketIO(
        app,
        async_mode="gevent",
        transports=["websocket"],  # type: ignore[call-arg]
        # A token, not a cookie, authenticates the socket, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTE_COUNT,
    )
    socketio.on_event("connect", accept_connection)
    socketio.start_background_task(keep_listening, socketio, database_url)
    return socketio
