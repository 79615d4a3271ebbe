export const LANGUAGES = ['en', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A value of bundled content, once per language. */
export type Localized<Value> = Record<Language, Value>;
