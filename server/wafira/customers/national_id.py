"""The NIK: six digits of region, the birth date as DDMMYY, and four of serial number."""

from datetime import date
from typing import Annotated

from pydantic import StringConstraints

FEMALE_DAY_OFFSET = 40

NationalId = Annotated[str, StringConstraints(pattern=r"^[0-9]{16}$")]


def matches_birth_date(national_id: str, birth_date: date) -> bool:
    days = (birth_date.day, birth_date.day + FEMALE_DAY_OFFSET)
    return national_id[6:12] in {f"{day:02d}{birth_date:%m%y}" for day in days}
