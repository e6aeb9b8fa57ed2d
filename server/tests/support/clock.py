from datetime import UTC, datetime, timedelta

# A Tuesday, 10:00 WIB.
START_TIME = datetime(2027, 1, 12, 3, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
