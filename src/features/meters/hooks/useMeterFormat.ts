import { useTranslation } from 'react-i18next';

import type { ReadingWarning } from '@/services/api/types';
import { useFormat } from '@/shared/hooks';

import type { ReadingItem } from '../utils/readingWarnings';
import { roundUse } from '../utils/roundUse';

export function useMeterFormat() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();

  function formatUse(use: string, unit?: string | null): string {
    return formatDecimal(roundUse(use), unit);
  }

  /** Returns a sentence for each warning, or `''`. */
  function formatWarnings({
    warnings = [],
    unit,
  }: {
    warnings?: ReadingWarning[];
    unit: string | null;
  }): string {
    return warnings
      .map(({ kind, actual, expected }) => {
        const formatValue = kind === 'highUse' ? formatUse : formatDecimal;
        return t(`meters.warnings.${kind}`, {
          actual: formatValue(actual, unit),
          expected: formatValue(expected, unit),
        });
      })
      .join(' ');
  }

  /** An absent bound is null or `''`. */
  function formatRange({
    expectedMin,
    expectedMax,
  }: Pick<ReadingItem, 'expectedMin' | 'expectedMax'>): string | null {
    const min = expectedMin && formatDecimal(expectedMin);
    const max = expectedMax && formatDecimal(expectedMax);
    if (min && max) {
      return t('meters.expected.between', { min, max });
    }
    if (min) {
      return t('meters.expected.atLeast', { min });
    }
    return max ? t('meters.expected.atMost', { max }) : null;
  }

  return { formatUse, formatWarnings, formatRange };
}
