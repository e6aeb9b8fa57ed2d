from dev.feature import DevFeature
from dev.seed import read_logins
from wafira.console.models import StaffRole
from wafira.console.staff import create_staff_member, find_staff_member


def seed_catalog() -> None:
    for login in read_logins()["staff"]:
        if find_staff_member(login["email"]) is None:
            role = StaffRole(login["role"])
            create_staff_member(login["fullName"], login["email"], role, login["password"])


DEV_FEATURE = DevFeature(seed_catalog=seed_catalog)
