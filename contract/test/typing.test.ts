import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { afterDiscount, formatNaira, FUND_RANGE, parseNaira, pointsFor } from '../src/money.ts';
import { formatPhone, parsePhone, publicName } from '../src/phone.ts';
import { weakPinError } from '../src/pin.ts';

const madeOf = (characters) => fc.string({ unit: fc.constantFrom(...characters), maxLength: 20 });

describe('amounts', () => {
  test.each([
    ['128.14', 12_814],
    ['1,500', 150_000],
    ['₦ 2,000.5', 200_050],
    ['N500', 50_000],
    ['2 000', 200_000],
    ['2\u202F000', 200_000],
    ['500 naira', 50_000],
    ['.5', 50],
    ['21,474,836.48', 2 ** 31],
  ])('%s is %i kobo', (typed, value) => expect(parseNaira(typed)).toEqual({ value }));

  test.each([
    ['', 'Enter an amount'],
    ['1e3', 'digits only'],
    ['-5', 'negative'],
    ['₦-5', 'negative'],
    ['10.999', 'two digits at most'],
    ['1,5', 'commas for thousands'],
    ['0,500', 'commas for thousands'],
    ['1.500,00', 'commas for thousands'],
    ['9'.repeat(20), 'too large'],
  ])('"%s" is refused: %s', (typed, cause) => expect(parseNaira(typed).error).toContain(cause));

  test('a range includes its ends', () => {
    const values = ['99.99', '100', '500,000', '500,000.01'].map(
      (typed) => parseNaira(typed, FUND_RANGE).value,
    );
    expect(values).toEqual([undefined, 10_000, 50_000_000, undefined]);
  });

  test('any amount reads back as it was shown, however its thousands are marked', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), fc.constantFrom(',', ' ', ''), (kobo, mark) => {
        expect(parseNaira(formatNaira(kobo).replaceAll(',', mark))).toEqual({ value: kobo });
      }),
    );
  });

  test('any text gives whole kobo or a reason', () => {
    fc.assert(
      fc.property(madeOf('0123456789.,- ₦Ne'), (typed) => {
        const { value, error } = parseNaira(typed);
        expect(Number.isSafeInteger(value) && value >= 0).toBe(error === undefined);
      }),
    );
  });

  test.each([
    [10, 23_860_930, '₦214,748.37'],
    [15, 1999, '₦16.99'],
    [50, 1999, '₦9.99'],
  ])('%i percent off %i kobo is %s', (pct, kobo, total) =>
    expect(formatNaira(afterDiscount(kobo, pct))).toBe(total),
  );

  test('points are whole hundreds of naira', () => {
    expect([9999, 10_000, 19_999, 400_000].map(pointsFor)).toEqual([0, 1, 1, 40]);
  });
});

describe('phone numbers', () => {
  test.each([
    '0803 123 4567',
    '803-123-4567',
    '2348031234567',
    '+234 (0)803 123 4567',
    '00234 803 123 4567',
    '\u202A+234\u00A0803\u2011123\u20114567\u202C',
  ])('%s is one number', (typed) => expect(parsePhone(typed)).toEqual({ value: '+2348031234567' }));

  test.each([
    ['', 'Enter a phone number'],
    ['+44 7700 900123', 'Only Nigerian'],
    ['0803 123 456', '11 digits'],
    ['0803 123 45678', '11 digits'],
    ['0201 234 5678', 'starts with'],
    ['O803 123 4567', 'digits only'],
  ])('"%s" is refused: %s', (typed, cause) => expect(parsePhone(typed).error).toContain(cause));

  test('any spelling of any mobile number gives its E.164 form, which reads back as shown', () => {
    const prefixes = fc.constantFrom('', '0', '234', '+234', '+2340', '+234(0)', '00234');
    const gaps = fc.constantFrom('', ' ', '-', '.');
    fc.assert(
      fc.property(fc.stringMatching(/^[789]\d{9}$/), prefixes, gaps, (national, prefix, gap) => {
        const value = `+234${national}`;
        expect(parsePhone(prefix + national.replace(/\d{3}/g, `$&${gap}`))).toEqual({ value });
        expect(parsePhone(formatPhone(value))).toEqual({ value });
      }),
    );
  });

  test('someone with no name shows as a masked number', () => {
    expect(publicName({ displayName: null, phone: '+2348031234567' })).toBe('0803 *** 4567');
  });
});

describe('new PINs', () => {
  test.each([
    ['0000', 'repeated digit'],
    ['7777', 'repeated digit'],
    ['0123', 'straight run'],
    ['6789', 'straight run'],
    ['4321', 'straight run'],
  ])('%s is refused as a %s', (pin, cause) => expect(weakPinError(pin)).toContain(cause));

  test.each(['2580', '1123', '9009'])('%s is allowed', (pin) => expect(weakPinError(pin)).toBeUndefined());
});
