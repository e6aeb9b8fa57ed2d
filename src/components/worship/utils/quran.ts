import type { Language } from '../../../services/preferences';
import surahs from '../generated/surahIndex.json';
import { surahLoaders } from '../generated/surahLoaders';

export type Surah = (typeof surahs)[number];
export type SurahText = Record<'arabic' | Language, string[]>;

export const BASMALAH = 'بِسْمِ اللّٰهِ الرَّحْمٰنِ الرَّحِيْمِ';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function findSurah(surahNumber: number): Surah | undefined {
  return surahs[surahNumber - 1];
}

export async function loadSurahText({ number }: Surah): Promise<SurahText> {
  return (await surahLoaders[number - 1]!()).default;
}

/** In Al-Fatihah the basmalah is ayah 1, and At-Taubah has none. */
export function hasBasmalahHeader({ number }: Surah): boolean {
  return number !== 1 && number !== 9;
}

/** Footnote markers are `[12]` in the English edition and bare digits in the Indonesian one. */
export function raiseFootnoteMarkers(translation: string, language: Language): string {
  return translation.replace(language === 'en' ? /\[(\d+)\]/g : / ?(\d+)/g, (_, digits: string) =>
    digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))
  );
}

/** Folds the common spellings of a name together: Yaseen and Yasin, Ar Rohman and Ar-Rahman. */
function foldSpelling(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z]/g, '')
    .replace(/ee/g, 'i')
    .replace(/oo|au|aw/g, 'u')
    .replace(/s[yh]|t[sh]/g, 's')
    .replace(/dz/g, 'z')
    .replace(/([dg])h/g, '$1')
    .replace(/o/g, 'a')
    .replace(/q/g, 'k')
    .replace(/(.)\1+/g, '$1');
}

function matchesName({ name, indonesianMeaning }: Surah, foldedQuery: string): boolean {
  // Indonesians add a final "i" to some names, as in Al-Kahfi.
  return [`${name}i`, indonesianMeaning].some((text) => foldSpelling(text).includes(foldedQuery));
}

export interface SurahMatch {
  surah: Surah;
  ayahNumber?: number;
}

/** Finds surahs by name, meaning or number, with an optional ayah: "baqarah", "2:282", "Yasin 9". */
export function searchSurahs(query: string): SurahMatch[] {
  const nameText = query.replace(/\b(q\.?s|sura[ht]|aya[ht])\b/gi, '');
  const foldedQuery = foldSpelling(nameText);
  const numbers = (query.match(/\d+/g) ?? []).map(Number);
  const surahNumber = foldedQuery ? undefined : numbers.shift();
  const [ayahNumber] = numbers;
  return surahs
    .filter((surah) =>
      surahNumber === undefined ? matchesName(surah, foldedQuery) : surah.number === surahNumber
    )
    .filter(
      ({ ayahCount }) => ayahNumber === undefined || (ayahNumber >= 1 && ayahNumber <= ayahCount)
    )
    .map((surah) => ({ surah, ayahNumber }));
}
