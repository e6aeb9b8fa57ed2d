"""Every domain of the application."""

from importlib import import_module
from pathlib import Path

from wafira.feature import Feature

FEATURES: list[Feature] = [
    import_module(f"wafira.{path.parent.name}.feature").FEATURE
    for path in sorted(Path(__file__).parent.glob("*/feature.py"))
]
