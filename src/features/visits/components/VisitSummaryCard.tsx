import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VisitDraft } from '@/services/drafts/types';
import { Card, Pill, PillRow, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { countCompleteAnswers } from '../utils/checklist';
import { ANSWER_RESULTS, RESULT_APPEARANCE } from '../utils/resultAppearance';

export function VisitSummaryCard({ draft }: { draft: VisitDraft }) {
  const { job, building, answers, startedAt, signature } = draft;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDateTime, formatTime } = useFormat();
  const endText = signature ? `–${formatTime(signature.signedAt)}` : '';
  const incompleteCount = answers.length - countCompleteAnswers(answers);
  return (
    <Card style={tw`gap-2`}>
      <View>
        <Text variant="rowTitle">{job.title}</Text>
        <Text variant="secondary">
          {joinDetails(building.name, formatDateTime(startedAt) + endText)}
        </Text>
      </View>
      {answers.length > 0 && (
        <PillRow>
          {ANSWER_RESULTS.map(result => {
            const count = answers.filter(item => item.result === result).length;
            return (
              count > 0 && (
                <Pill
                  key={result}
                  label={t(`visits.resultCounts.${result}`, { count })}
                  {...RESULT_APPEARANCE[result]}
                />
              )
            );
          })}
          {incompleteCount > 0 && (
            <Pill
              label={t('visits.act.incomplete', { count: incompleteCount })}
              tone="warning"
            />
          )}
        </PillRow>
      )}
    </Card>
  );
}
