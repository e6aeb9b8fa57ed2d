from tests.onboarding.conftest import applicant, verifier

__all__ = ["applicant", "verifier"]
