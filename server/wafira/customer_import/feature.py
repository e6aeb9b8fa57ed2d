from wafira.customer_import.command import import_customers
from wafira.feature import Feature

FEATURE = Feature(commands=[import_customers])
