import { createHash } from 'node:crypto';
import surahs from '../generated/surahIndex.json';
import { BASMALAH, hasBasmalahHeader, raiseFootnoteMarkers, searchSurahs } from './quran';

const texts = surahs.map(({ number }) => jest.requireActual(`../generated/surahs/${number}.json`));

test.each(['arabic', 'id', 'en'])('the %s text has 114 surahs and 6,236 ayat', (edition) => {
  expect(texts).toHaveLength(114);
  expect(texts.map((text) => text[edition].length)).toEqual(surahs.map((surah) => surah.ayahCount));
  expect(texts.flatMap((text) => text[edition]).filter(Boolean)).toHaveLength(6236);
});

test('the bundled text matches its checksum', () => {
  expect(createHash('sha256').update(JSON.stringify(texts)).digest('hex')).toBe(
    'be044616fed17ae445347f98bdc5542b69b8defa3299946b47037e538e7caad4'
  );
});

test('the last word of 11:19 has its dagger alif on the kaf', () => {
  expect(texts[10].arabic[18].split(' ').at(-1)).toMatch(/^\u0643\u0670\u0641/);
});

test('the basmalah header is the text of 1:1', () => {
  expect(BASMALAH).toBe(texts[0].arabic[0]);
});

test('only surahs 1 and 9 have no basmalah header', () => {
  expect(surahs.filter((surah) => !hasBasmalahHeader(surah)).map(({ number }) => number)).toEqual([
    1, 9,
  ]);
});

test.each([
  ['en', '[All] praise, Lord[14] of 2 worlds', '[All] praise, Lord¹⁴ of 2 worlds'],
  ['id', 'Segala puji2 bagi mereka 1323.', 'Segala puji² bagi mereka¹³²³.'],
])('%s footnote markers become superscripts', (language, translation, expectedText) => {
  expect(raiseFootnoteMarkers(translation, language)).toBe(expectedText);
});

test.each([
  ['yaseen', 36, undefined],
  ['Al Kahfi', 18, undefined],
  ['surat ar rohman', 55, undefined],
  ['waqiah', 56, undefined],
  ['dhuha', 93, undefined],
  ['sapi', 2, undefined],
  [' 18 ', 18, undefined],
  ['QS 2:255', 2, 255],
  ['baqarah ayat 282', 2, 282],
])('"%s" finds surah %i', (query, surahNumber, ayahNumber) => {
  expect(searchSurahs(query)).toContainEqual({ surah: surahs[surahNumber - 1], ayahNumber });
});

test.each(['115', '1:8', '2:0', 'xyz'])('"%s" finds nothing', (query) => {
  expect(searchSurahs(query)).toEqual([]);
});
