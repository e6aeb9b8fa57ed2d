"""Live updates in development: `python -m dev.live`. gevent must patch before any other import."""

from gevent import monkey

monkey.patch_all()

from dev.app import create_dev_app  # noqa: E402
from dev.config import HOST, Ports, get_database_url  # noqa: E402
from wafira.live_server.server import attach_live_updates  # noqa: E402

app = create_dev_app()
attach_live_updates(app, get_database_url()).run(app, host=HOST, port=Ports().live)
