import pytest

from tests.support.onboarding import Applicant
from tests.support.verifications import Verifier


@pytest.fixture
def verifier(client, simulator):
    return Verifier(client, simulator)


@pytest.fixture
def applicant(app, verifier):
    return Applicant(app, verifier)
