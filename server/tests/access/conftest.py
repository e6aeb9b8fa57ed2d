from tests.onboarding.conftest import applicant, reviewer, verifier

__all__ = ["applicant", "reviewer", "verifier"]
