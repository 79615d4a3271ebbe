export const LANGUAGES = ['en', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A value of bundled content, once per language. */
export type Localized<Value> = Record<Language, Value>;

export type LanguageSetting = Language | 'system';

export const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

export function resolveLanguage(setting: LanguageSetting, deviceLanguageCodes: string[]): Language {
  return [setting, ...deviceLanguageCodes].find(isLanguage) ?? DEFAULT_LANGUAGE;
}
