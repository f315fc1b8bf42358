import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatMoney } from '../format';
import { optionalPrice, readPrice } from '../price';

describe('a price as people type it', () => {
  it.each([
    ['12,50', '12.50'],
    ['12,5', '12.50'],
    ['12.50', '12.50'],
    ['1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['1\u202f234,56 €', '1234.56'],
    ['CHF 1’234.50', '1234.50'],
    ['R$ 1.234.567', '1234567.00'],
    ['₹1,23,456.7', '123456.70'],
    ['١٢٫٥', '12.50'],
    [' 007 ', '7.00'],
    [',5', '0.50'],
    ['0', '0.00'],
    ['0,125', '0.1250'],
  ])('reads %s as %s in any locale', (typed, amount) => {
    for (const locale of [undefined, 'en-US', 'tr-TR'])
      expect(readPrice(typed, locale)).toEqual({ amount });
  });

  it("`1,234` follows the user's locale", () => {
    expect(readPrice('1,234', 'en-US')).toEqual({ amount: '1234.00' });
    expect(readPrice('1,234', 'de-DE')).toEqual({ amount: '1.2340' });
    expect(readPrice('1.234', 'de-DE')).toEqual({ amount: '1234.00' });
    expect(formatMoney('1.2340', 'USD', 'en-US')).toBe('$1.234');
    expect(formatMoney('1234.00', 'USD', 'en-US')).toBe('$1,234.00');
  });

  it.each([
    ['1,234', /thousands or decimals/],
    ['1.234', /thousands or decimals/],
    ['-5', /negative/],
    ['1.23456', /decimals/],
    ['1234567890123', /12 digits/],
    ...['abc', '.', '5k', '1e3', '1,2,3', '1.234.56', '12 5', '10-20'].map((typed) => [
      typed,
      /Enter an amount/,
    ]),
  ])('refuses %s and names the cause', (typed, cause) => {
    expect(readPrice(typed as string)).toEqual({ problem: expect.stringMatching(cause) });
  });

  it('reads back whatever a locale writes, and its own result without a locale', () => {
    const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'tr-TR', 'ar-EG', 'fa-IR'];
    const thousandths = fc.oneof(fc.nat(2_000_000), fc.nat());
    fc.assert(
      fc.property(thousandths, fc.constantFrom(...locales), (count, locale) => {
        const amount = optionalPrice(locale).parse((count / 1000).toLocaleString(locale));
        expect(Number(amount)).toBe(count / 1000);
        expect(optionalPrice().parse(amount)).toBe(amount);
      }),
    );
  });

  it('takes a blank field as no price', () => {
    expect(optionalPrice().parse('  ')).toBeNull();
  });
});
