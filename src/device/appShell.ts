// Hermes lacks the plural rules that i18next needs.
import 'intl-pluralrules';

/** On a phone the fonts and every asset are embedded in the app, and the system names the language. */
export function prepareShell() {}

export function saveOfflineCopy() {}

export function declareLanguage(_language: string) {}
