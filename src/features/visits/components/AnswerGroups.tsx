import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoGrid } from '@/features/media';
import { useMeterFormat } from '@/features/meters';
import { InlineMessage, ListRow, Pill, RowGroup } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { type Answer, getShownReading, groupAnswers } from '../utils/checklist';
import { RESULT_APPEARANCE } from '../utils/resultAppearance';
import { EquipmentHeader } from './EquipmentHeader';

function AnswerRow({ answer }: { answer: Answer }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDecimal } = useFormat();
  const warningText = useMeterFormat().formatWarnings(answer);
  const reading = getShownReading(answer);
  const hasPhotos = answer.photoKeys.length > 0;
  return (
    <>
      <ListRow
        title={answer.text}
        subtitle={joinDetails(
          reading !== null && formatDecimal(reading, answer.unit),
          reading !== null && answer.meterReplaced && t('meters.firstReading'),
          answer.comment,
        )}
        trailing={
          <Pill
            label={t(`visits.results.${answer.result}`)}
            {...RESULT_APPEARANCE[answer.result]}
          />
        }
      />
      {(warningText !== '' || hasPhotos) && (
        <View style={tw`gap-2 pb-3`}>
          <InlineMessage tone="warning" message={warningText} />
          {hasPhotos && <PhotoGrid remoteKeys={answer.photoKeys} />}
        </View>
      )}
    </>
  );
}

/** A read-only checklist, grouped by equipment. Its parent supplies the gaps. */
export function AnswerGroups({ answers }: { answers: Answer[] }) {
  return groupAnswers(answers).map(group => (
    <Fragment key={group.startIndex}>
      <EquipmentHeader equipment={group.equipment} />
      <RowGroup>
        {group.answers.map(answer => (
          <AnswerRow key={answer.itemId} answer={answer} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
