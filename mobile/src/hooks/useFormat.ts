import { getLocales } from 'expo-localization';
import { useSessionStore } from '../store/sessionStore';
import { createFormatter, type Formatter } from '../utils/format';

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

// Intl's formatters are slow to make, and every row of a list asks for them.
const formatters = new Map<string | undefined, Formatter>();

function formatterIn(timeZone: string | undefined): Formatter {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    const { languageTag: locale, regionCode } = getLocales()[0];
    const miles = MILE_REGIONS.includes(regionCode ?? '');
    formatter = createFormatter({ locale, timeZone, miles });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

/** Formats in the device's locale and the shop's time zone; when signed out, the device's zone. */
export function useFormat(): Formatter {
  return formatterIn(useSessionStore((state) => state.identity?.shop.timeZone));
}
