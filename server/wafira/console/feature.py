from wafira.console.blueprint import blueprint
from wafira.console.commands import staff_commands
from wafira.feature import Feature

FEATURE = Feature(blueprints=[blueprint], commands=[staff_commands])
