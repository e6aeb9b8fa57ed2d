import pytest

from tests.support.console import StaffClient


@pytest.fixture
def administrator(app):
    return StaffClient(app, "administrator")


@pytest.fixture
def reviewer(app):
    return StaffClient(app, "reviewer", "Bayu Pratama")
