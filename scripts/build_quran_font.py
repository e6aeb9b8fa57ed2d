"""Derive the Qur'an font from Scheherazade New. Usage: build_quran_font.py SOURCE OUTPUT"""

import sys

from fontTools.ttLib import TTFont

# The Open Font License reserves the source font's name, so a modified copy needs its own.
NAMES_BY_ID = {
    1: "Wafira Naskh",
    3: "WafiraNaskh-Regular",
    4: "Wafira Naskh Regular",
    6: "WafiraNaskh-Regular",
}


def enable_lowered_kasra(font: TTFont) -> None:
    """Add `cv62` (kasra below the letter, not below the shadda) to the always-on `calt`."""
    records = font["GSUB"].table.FeatureList.FeatureRecord
    lookup_indexes = {
        index
        for record in records
        if record.FeatureTag == "cv62"
        for index in record.Feature.LookupListIndex
    }
    for record in records:
        if record.FeatureTag == "calt":
            feature = record.Feature
            feature.LookupListIndex = sorted({*feature.LookupListIndex, *lookup_indexes})
            feature.LookupCount = len(feature.LookupListIndex)


def remove_language_systems(font: TTFont) -> None:
    """Shape alike in every locale. Indonesian selects `MLY`, which misplaces marks on lam-alif."""
    for table_tag in ("GSUB", "GPOS"):
        for record in font[table_tag].table.ScriptList.ScriptRecord:
            record.Script.LangSysRecord = []
            record.Script.LangSysCount = 0


def rename_font(font: TTFont) -> None:
    for record in font["name"].names:
        if record.nameID in NAMES_BY_ID:
            record.string = NAMES_BY_ID[record.nameID]


def main() -> None:
    source_path, output_path = sys.argv[1:]
    font = TTFont(source_path, recalcTimestamp=False)
    enable_lowered_kasra(font)
    remove_language_systems(font)
    rename_font(font)
    font.save(output_path)


if __name__ == "__main__":
    main()
