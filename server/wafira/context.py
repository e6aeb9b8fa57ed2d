"""Typed access to the running application's settings."""

from flask import current_app

from wafira.config import Config


def get_config() -> Config:
    config: Config = current_app.extensions["config"]
    return config
