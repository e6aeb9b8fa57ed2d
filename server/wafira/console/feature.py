from wafira.console.blueprint import blueprint
from wafira.console.staff import create_administrator
from wafira.feature import Feature

FEATURE = Feature(blueprints=[blueprint], commands=[create_administrator])
