from pathlib import Path

import pytest
from fontTools.ttLib import TTFont

FONT = TTFont(Path(__file__).parents[3] / "assets/fonts/WafiraNaskh-Regular.ttf")


def list_lookup_sets(feature_tag):
    records = FONT["GSUB"].table.FeatureList.FeatureRecord
    return [set(item.Feature.LookupListIndex) for item in records if item.FeatureTag == feature_tag]


@pytest.mark.parametrize("table_tag", ["GSUB", "GPOS"])
def test_shaping_does_not_depend_on_the_locale(table_tag):
    scripts = FONT[table_tag].table.ScriptList.ScriptRecord

    assert {record.Script.LangSysCount for record in scripts} == {0}


def test_lowered_kasra_is_always_on():
    kasra_lookups = list_lookup_sets("cv62")[0]

    assert {kasra_lookups <= lookups for lookups in list_lookup_sets("calt")} == {True}
