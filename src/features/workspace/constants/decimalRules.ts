import { limits } from '@/services/api/generated/limits';
import type { DecimalRules } from '@/shared/utils';

export const READING_RULES: DecimalRules = {
  maxIntegerDigits: limits.maxIntegerDigits,
  maxFractionDigits: limits.maxReadingDecimalPlaces,
  allowZero: true,
};

export const QUANTITY_RULES: DecimalRules = {
  maxIntegerDigits: limits.maxIntegerDigits,
  maxFractionDigits: limits.maxQuantityDecimalPlaces,
  allowZero: false,
};

export const AMOUNT_RULES: DecimalRules = {
  maxIntegerDigits: limits.maxIntegerDigits,
  maxFractionDigits: limits.maxAmountDecimalPlaces,
  allowZero: false,
};
