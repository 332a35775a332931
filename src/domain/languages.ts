/** The languages of the whole app, as BCP 47 tags. */
export const APP_LANGUAGES = ['en', 'hi', 'bn', 'ta', 'te', 'ml'] as const;
export type AppLanguage = (typeof APP_LANGUAGES)[number];

/** The languages of all that a customer reads. */
export const LANGUAGES = [...APP_LANGUAGES, 'kn', 'mr', 'gu', 'or'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first of the phone's `languageTags`, such as "ml-IN", that the app has, and otherwise English. */
export function suggestLanguage(languageTags: readonly string[]): AppLanguage {
  const matches = languageTags.flatMap((tag) => APP_LANGUAGES.filter((language) => language === tag.split('-')[0]));
  return matches[0] ?? 'en';
}
