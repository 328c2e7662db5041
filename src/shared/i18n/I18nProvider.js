import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';

import { createTranslator } from './translator';

const I18nContext = createContext(null);

/** `language` is the user's choice. Without one, the device's first supported language applies. */
export function I18nProvider({ language, children }) {
  const deviceLocales = useLocales();
  const [{ timeZone, uses24hourClock }] = useCalendars();
  const translator = useMemo(
    () => createTranslator({ language, deviceLocales, uses24hourClock }),
    // A DateTimeFormat keeps the time zone in which it was constructed.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [language, deviceLocales, uses24hourClock, timeZone],
  );
  return <I18nContext value={translator}>{children}</I18nContext>;
}

/** Returns `{ t, language, describeError }` and the functions of formatters.js. */
export function useTranslation() {
  return useContext(I18nContext);
}
