from wafira.feature import Feature
from wafira.reviews import models  # noqa: F401 - registers the table

FEATURE = Feature()
