import { trimFractionZeros } from '@/shared/utils';

/** Keeps the whole part and at least two significant digits, since use is an estimate. */
export function roundUse(use: string): string {
  const value = Number(use);
  const decimalPlaces =
    value > 0 ? Math.max(0, 1 - Math.floor(Math.log10(value))) : 0;
  return trimFractionZeros(value.toFixed(decimalPlaces));
}
