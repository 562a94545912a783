export interface DecimalRules {
  maxIntegerDigits: number;
  maxFractionDigits: number;
  allowZero: boolean;
}

export type DecimalError =
  'empty' | 'invalid' | 'negative' | 'zero' | 'tooLarge' | 'tooPrecise';

export type DecimalResult =
  { value: string; error: null } | { value: null; error: DecimalError };

// In each pattern, group 1 is the integer part and group 2 is the fraction.
// A single comma or point is always the decimal separator.
const DECIMAL_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
];

function refuse(error: DecimalError): DecimalResult {
  return { value: null, error };
}

/** Removes the zeros that end a fraction: `12.500` becomes `12.5`. */
export function trimFractionZeros(decimal: string): string {
  return decimal.includes('.') ? decimal.replace(/\.?0*$/, '') : decimal;
}

/** Parses typed text into a canonical decimal string, such as `1234.5`. */
export function parseDecimal(text: string, rules: DecimalRules): DecimalResult {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return refuse('empty');
  }
  if (/^[-−]\s*[\d.,]/.test(trimmedText)) {
    return refuse('negative');
  }
  const match = DECIMAL_PATTERNS.map(pattern => pattern.exec(trimmedText)).find(
    Boolean,
  );
  if (!match || !/\d/.test(trimmedText)) {
    return refuse('invalid');
  }

  const [, integerPart = '', fractionDigits = ''] = match;
  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '');
  if (integerDigits.length > rules.maxIntegerDigits) {
    return refuse('tooLarge');
  }
  // Trailing zeros count, so that the amount `1,200` is not read as 1.2.
  if (fractionDigits.length > rules.maxFractionDigits) {
    return refuse('tooPrecise');
  }
  const value = trimFractionZeros(`${integerDigits || '0'}.${fractionDigits}`);
  return value === '0' && !rules.allowZero
    ? refuse('zero')
    : { value, error: null };
}
