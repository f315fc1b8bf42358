import { formatMoney } from '@service-tracking/domain/money/format';
import { getLocales } from 'expo-localization';
import { useIdentity } from './useIdentity';

/** Amounts are in the shop's currency, and are read and written in the device's locale. */
export function useMoney(): {
  locale: string;
  currency: string;
  format: (amount: string) => string;
} {
  const { currency } = useIdentity().shop;
  const locale = getLocales()[0].languageTag;
  return { locale, currency, format: (amount) => formatMoney(amount, currency, locale) };
}
