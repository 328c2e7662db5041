// Hermes lacks Intl.DisplayNames, so the names of the Unicode CLDR are bundled.
import countryNames from '../data/countryNames.json';

/** Returns `{ value, label }` for each ISO 3166-1 country, in the alphabetical order of `language`. */
export function listCountryOptions(language) {
  const languageIndex = countryNames.languages.indexOf(language);
  const collator = new Intl.Collator(language);
  return Object.entries(countryNames.namesByCode)
    .map(([code, names]) => ({ value: code, label: names[languageIndex] }))
    .sort((first, second) => collator.compare(first.label, second.label));
}

/** Returns an empty string when no locale names a country, as with es-419. */
export function findDeviceCountry(deviceLocales) {
  const locale = deviceLocales.find(({ regionCode }) => regionCode in countryNames.namesByCode);
  return locale?.regionCode ?? '';
}
