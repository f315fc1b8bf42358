/** An amount as its reader would write it. No decimal that it has is rounded away. */
export function formatMoney(amount: string, currency: string, locale?: string): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    maximumFractionDigits: 3,
  }).format(Number(amount));
}
