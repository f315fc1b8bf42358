import type { z } from 'zod';
import { freeText } from '../common/fields';

/** `amount` is a decimal string that reads the same in every locale, such as `1234.50`. */
type PriceReading = { amount: string } | { problem: string };

const MAX_WHOLE_DIGITS = 12;
const MAX_DECIMALS = 3;

const NOT_A_PRICE = { problem: 'Enter an amount, such as 12.50' };
const NEGATIVE = { problem: 'An amount cannot be negative' };
const TOO_LARGE = { problem: `Use at most ${MAX_WHOLE_DIGITS} digits before the decimals` };
const TOO_PRECISE = { problem: 'Too many decimals' };
const AMBIGUOUS = {
  problem: 'The separator could mark thousands or decimals. Write it as 1234 or as 1.23',
};

const CURRENCY = /^(?:[A-Z]{0,2}\p{Sc}|[A-Z]{2,3})\s*|\s*(?:\p{Sc}|[A-Z]{2,3})$/u;
const ONE_SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DIGITS_AND_DECIMALS = /^(\d*)(?:[.,](\d*))?$/;
// Groups of two are India's: 1,23,456.
const GROUPS_AND_DECIMALS = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** Arabic and Persian keypads have digits and separators of their own. */
function inAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .trim();
}

function decimalSeparatorOf(locale: string): string {
  return inAscii(new Intl.NumberFormat(locale).format(0.5)).includes(',') ? ',' : '.';
}

function spell(whole: string, decimals = ''): PriceReading {
  const units = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = decimals.replace(/0+$/, '');
  if (units.length > MAX_WHOLE_DIGITS) return TOO_LARGE;
  if (fraction.length > MAX_DECIMALS) return TOO_PRECISE;
  // Dinars have three decimals. A fourth keeps 1.2340 from being read back as thousands.
  return { amount: `${units}.${fraction.padEnd(fraction.length > 2 ? 4 : 2, '0')}` };
}

/** Reads a price as people type it. Only `1,234` and `1.234` need the typist's locale. */
export function readPrice(typed: string, locale?: string): PriceReading {
  let text = inAscii(typed).replace(CURRENCY, '');
  if (/^[-−]/.test(text)) return NEGATIVE;
  if (!/\d/.test(text)) return NOT_A_PRICE;

  if (ONE_SEPARATOR_BEFORE_THREE_DIGITS.test(text)) {
    if (!locale) return AMBIGUOUS;
    if (!text.includes(decimalSeparatorOf(locale))) text = text.replace(/[.,]/, '');
  }
  const plain = DIGITS_AND_DECIMALS.exec(text);
  if (plain) return spell(plain[1] ?? '', plain[2]);
  const grouped = GROUPS_AND_DECIMALS.exec(text);
  return grouped ? spell(grouped[1] ?? '', grouped[3]) : NOT_A_PRICE;
}

/** A price field that may be left blank. A form passes its user's locale; the server has none. */
export function optionalPrice(
  locale?: string,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return freeText(40)
    .nullable()
    .transform((typed, context) => {
      if (!typed) return null;
      const reading = readPrice(typed, locale);
      if ('amount' in reading) return reading.amount;
      context.addIssue({ code: 'custom', message: reading.problem });
      return null;
    })
    .optional();
}
