"""Production entry point of live updates: `gunicorn -k gevent -w 1 wafira.live_wsgi:app`."""

from wafira.app import create_app
from wafira.config import load_config
from wafira.live_server.server import attach_live_updates

config = load_config()
app = create_app(config)
attach_live_updates(app, config.database_url)
