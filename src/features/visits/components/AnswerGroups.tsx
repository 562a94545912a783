import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Pill, RowGroup } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

import { type Answer, getShownReading, groupAnswers } from '../utils/checklist';
import { RESULT_APPEARANCE } from '../utils/resultAppearance';
import { EquipmentHeader } from './EquipmentHeader';

/** A read-only checklist, grouped by equipment. Its parent supplies the gaps. */
export function AnswerGroups({ answers }: { answers: Answer[] }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  return groupAnswers(answers).map(group => (
    <Fragment key={group.startIndex}>
      <EquipmentHeader equipment={group.equipment} />
      <RowGroup>
        {group.answers.map(answer => {
          const reading = getShownReading(answer);
          return (
            <ListRow
              key={answer.itemId}
              title={answer.text}
              subtitle={joinDetails(
                reading !== null && formatDecimal(reading, answer.unit),
                answer.comment,
              )}
              trailing={
                <Pill
                  label={t(`visits.results.${answer.result}`)}
                  {...RESULT_APPEARANCE[answer.result]}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Fragment>
  ));
}
