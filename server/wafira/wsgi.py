"""Production entry point of the API (`wafira.wsgi:app`) and of Celery (`wafira.wsgi:celery`)."""

from wafira.app import create_app
from wafira.config import load_config

app = create_app(load_config())
celery = app.extensions["celery"]
