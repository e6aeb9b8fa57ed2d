"""The sample student's bills at the tests' start time."""

DECEMBER_BILL = "INV2612"
JANUARY_BILL = "INV2701"
BUILDING_BILL = "GEDUNG"

OPENING_BALANCE = 10_000_000
