import pytest

from tests.support.giving import create_campaign, create_institution


@pytest.fixture
def institution_id(app):
    return create_institution(app)


@pytest.fixture
def campaign_id(app, institution_id):
    return create_campaign(app, institution_id)
