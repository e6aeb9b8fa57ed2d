"""The API's process settings: `gunicorn -c python:wafira.gunicorn_config`."""

import os

wsgi_app = "wafira.wsgi:app"
# Threads keep a worker serving while some of its requests wait for a partner.
worker_class = "gthread"
# A worker hashes one PIN at a time, and connections spread unevenly, so each core gets two.
workers = int(os.environ.get("WEB_CONCURRENCY", 2 * (os.cpu_count() or 1)))
threads = 8
# Workers share the imported code, and a killed one is replaced at once.
preload_app = True
# On SIGTERM a request may finish its partner call, of two timeouts at most.
graceful_timeout = 30
