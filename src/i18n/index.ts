import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ApiError } from '../services/api/ApiError';
import type { Language } from '../services/preferences';
import { formatDate, formatDateTime, formatTime, getMinutesUntil } from '../utils/formatDates';
import { formatGrams, formatRupiah } from '../utils/formatNumbers';
import { texts } from './texts';

type TextPair = Record<Language, string>;

type Translated<Tree> = Tree extends TextPair
  ? string
  : { [Key in keyof Tree]: Translated<Tree[Key]> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translated<typeof texts> };
  }
}

function selectLanguage(tree: object, language: Language): object | string {
  if ('en' in tree && typeof tree.en === 'string') {
    return (tree as TextPair)[language];
  }
  return Object.fromEntries(
    Object.entries(tree).map(([key, subtree]) => [key, selectLanguage(subtree, language)])
  );
}

export const errorTexts: Record<string, TextPair> = Object.assign(
  {},
  ...Object.values(texts).map((featureTexts) =>
    'errors' in featureTexts ? featureTexts.errors : {}
  )
);

function createResources(language: Language) {
  return { translation: selectLanguage({ ...texts, errors: errorTexts }, language) };
}

// Hermes lacks Intl.PluralRules, so no text uses i18next's `count` option.
void i18next.use(initReactI18next).init({
  lng: 'id',
  resources: { id: createResources('id'), en: createResources('en') },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

// Used in texts as `{{amount, rupiah}}`.
const formatters = {
  rupiah: formatRupiah,
  grams: formatGrams,
  date: formatDate,
  time: formatTime,
  instant: formatDateTime,
  minutesUntil: (instant: string) => String(getMinutesUntil(instant)),
};
for (const [name, formatValue] of Object.entries(formatters)) {
  i18next.services.formatter?.add(name, (value) => formatValue(value as never));
}

export function getLanguage(): Language {
  return i18next.language === 'en' ? 'en' : 'id';
}

/** Android still reports Indonesian by its former code, `in`. */
export function getLocaleLanguage(locale: string): Language {
  return /^(id|in)([-_]|$)/i.test(locale) ? 'id' : 'en';
}

/** Returns the customer's text for an error, with the refusal's details filled in. */
export function getErrorText(error: unknown): string {
  const isKnown = error instanceof ApiError && error.code in errorTexts;
  const key = `errors.${isKnown ? error.code : 'INTERNAL_ERROR'}`;
  return i18next.t(key, key, { replace: isKnown ? error.details : {} });
}

/** Picks the app's language from a text that the server sent in both. */
export function pickText(text: TextPair): string {
  return text[getLanguage()];
}
