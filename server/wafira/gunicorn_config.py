"""The API's process settings: `gunicorn -c python:wafira.gunicorn_config`."""

import os

wsgi_app = "wafira.wsgi:app"
# Threads keep a worker serving while some of its requests wait for a partner.
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
threads = 8
# On SIGTERM a request may finish its partner call, of two timeouts at most.
graceful_timeout = 30
