import { string } from 'yup';

import { i18n } from '@/i18n';

import { type DecimalError, type DecimalRules, parseDecimal } from './decimal';

// Messages are functions, so that they use the language at validation time.

export function optionalText(maxLength: number) {
  return string()
    .trim()
    .max(maxLength, () =>
      i18n.t('common.validation.tooLong', { max: maxLength }),
    )
    .defined();
}

export function requiredText(maxLength: number) {
  return optionalText(maxLength).required(() =>
    i18n.t('common.validation.required'),
  );
}

export function requiredEmail(maxLength: number) {
  return requiredText(maxLength).matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: () => i18n.t('common.validation.email'),
    excludeEmptyString: true,
  });
}

/** Not trimmed: spaces are part of a password. */
export function requiredPassword(minLength: number, maxLength: number) {
  return string()
    .defined()
    .min(minLength, () =>
      i18n.t('common.validation.tooShort', { min: minLength }),
    )
    .max(maxLength, () =>
      i18n.t('common.validation.tooLong', { max: maxLength }),
    );
}

/** For a select, picker or date field, whose empty value is `''`. */
export function requiredChoice<Value extends string = string>() {
  return string<Value>().required(() => i18n.t('common.validation.choose'));
}

export function getDecimalErrorMessage(
  error: DecimalError,
  rules: DecimalRules,
): string {
  return i18n.t(`common.decimal.${error}`, { max: rules.maxFractionDigits });
}

/** Casts the typed text to a canonical decimal string. */
export function requiredDecimal(rules: DecimalRules) {
  return string()
    .defined()
    .transform((text: string) => parseDecimal(text, rules).value ?? text)
    .test('decimal', (text, context) => {
      const { error } = parseDecimal(text, rules);
      return (
        error === null ||
        context.createError({ message: getDecimalErrorMessage(error, rules) })
      );
    });
}
