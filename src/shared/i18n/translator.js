import { I18n } from 'i18n-js';

import { createFormatters } from './formatters';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', es: 'Español' };

// The default plural rule (one, other) is right for all three languages.
const i18n = new I18n({ en, de, es });

function findDeviceLanguage(deviceLocales) {
  const supportedLocale = deviceLocales.find(({ languageCode }) => languageCode in LANGUAGE_NAMES);
  return supportedLocale?.languageCode ?? 'en';
}

/** Regional formats (en-GB against en-US) follow the device when it has the same language. */
function findLanguageTag(language, deviceLocales) {
  return (
    deviceLocales.find(({ languageCode }) => languageCode === language)?.languageTag ?? language
  );
}

export function createTranslator({ language: chosenLanguage, deviceLocales, uses24hourClock }) {
  const language = chosenLanguage ?? findDeviceLanguage(deviceLocales);
  const t = (key, options) => i18n.t(key, { ...options, locale: language });

  /** Returns the cause of a failed request in the user's words. */
  function describeError({ code, retryAfterSec = 60 }) {
    const count = Math.ceil(retryAfterSec / 60);
    return t(`errors.codes.${code}`, { count, defaultValue: t('errors.codes.INTERNAL_ERROR') });
  }

  return {
    t,
    language,
    describeError,
    ...createFormatters(t, findLanguageTag(language, deviceLocales), uses24hourClock),
  };
}
