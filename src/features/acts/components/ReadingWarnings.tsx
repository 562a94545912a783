import { useTranslation } from 'react-i18next';

import { useMeterFormat } from '@/features/meters';
import type { Answer } from '@/services/api/types';
import { InlineMessage } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

/** The readings that the reviewer should look at before deciding. */
export function ReadingWarnings({ answers }: { answers: Answer[] }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const { formatWarnings } = useMeterFormat();
  return answers.map((answer, index) => {
    if (answer.reading === null || answer.result === 'na') {
      return null;
    }
    const warningText = formatWarnings(answer);
    // Declaring a new meter silences a warning, so the reviewer sees that too.
    const message =
      warningText || (answer.meterReplaced ? t('meters.firstReading') : '');
    return (
      message !== '' && (
        <InlineMessage
          key={index}
          tone={warningText ? 'warning' : 'info'}
          title={joinDetails(
            answer.equipmentLabel,
            answer.text,
            formatDecimal(answer.reading, answer.unit),
          )}
          message={message}
        />
      )
    );
  });
}
