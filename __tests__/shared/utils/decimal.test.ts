import fc from 'fast-check';

import {
  parseDecimal,
  requiredDecimal,
  trimFractionZeros,
} from '@/shared/utils';

const READING = { maxIntegerDigits: 12, maxFractionDigits: 6, allowZero: true };
const QUANTITY = { ...READING, maxFractionDigits: 3, allowZero: false };
const AMOUNT = { ...QUANTITY, maxFractionDigits: 2 };

describe('parseDecimal', () => {
  it.each([
    ['12,5', '12.5'],
    ['12.5', '12.5'],
    [' 12.5 ', '12.5'],
    ['1 234,567', '1234.567'],
    ['1\u00a0234,567', '1234.567'],
    ['1\u202f234,567', '1234.567'],
    ['4,266.9', '4266.9'],
    ['4.266,9', '4266.9'],
    ['1,234', '1.234'],
    ['1,234,567', '1234567'],
    ['12,', '12'],
    [',5', '0.5'],
    ['00420.50', '420.5'],
    ['0', '0'],
    ['999999999999.999999', '999999999999.999999'],
  ])('reads the reading %j as %s', (text, expected) => {
    expect(parseDecimal(text, READING).value).toBe(expected);
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['1,2,3', 'invalid'],
    ['12abc', 'invalid'],
    ['12 5', 'invalid'],
    ['1e3', 'invalid'],
    [',', 'invalid'],
    ['-1', 'negative'],
    ['1234567890123', 'tooLarge'],
    ['0.1234567', 'tooPrecise'],
  ])('refuses the reading %j as %s', (text, expected) => {
    expect(parseDecimal(text, READING).error).toBe(expected);
  });

  it.each(['0', '0,000'])('refuses the quantity %j', text => {
    expect(parseDecimal(text, QUANTITY).error).toBe('zero');
  });

  it.each(['1,234', '1,200'])('refuses the amount %j', text => {
    expect(parseDecimal(text, AMOUNT).error).toBe('tooPrecise');
  });

  it('reads its own output unchanged', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{1,12}[.,]\d{0,6}$/), text => {
        const { value } = parseDecimal(text, READING);

        expect(parseDecimal(value ?? '', READING)).toEqual({
          value,
          error: null,
        });
      }),
    );
  });
});

it('keeps the zeros that end an integer', () => {
  expect(['100', '100.00'].map(trimFractionZeros)).toEqual(['100', '100']);
});

describe('requiredDecimal', () => {
  it('casts typed text to the canonical value', () => {
    expect(requiredDecimal(QUANTITY).validateSync('1,50')).toBe('1.5');
  });

  it("reports an error in the user's words", () => {
    expect(() => requiredDecimal(AMOUNT).validateSync('1,200')).toThrow(
      'Use at most 2 decimals.',
    );
  });
});
