import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerGroups, MaterialList } from '@/features/visits';
import type { Visit } from '@/services/api/types';
import { Card, SectionHeader, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

export function VisitResults({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const format = useFormat();
  const { act, materials } = visit;
  const details = [
    {
      label: t('acts.results.onSite'),
      value: joinDetails(
        format.formatDate(visit.startedAt),
        format.formatTimeRange(visit.startedAt, visit.closedAt),
      ),
    },
    { label: t('acts.results.workSummary'), value: act.workSummary },
    { label: t('visits.act.clientRemarks'), value: act.clientRemarks },
    { label: t('acts.results.signedBy'), value: act.signerName },
  ].filter(({ value }) => value !== '');

  return (
    <>
      <Card style={tw`gap-2.5`}>
        {details.map(({ label, value }) => (
          <View key={label}>
            <Text variant="secondary">{label}</Text>
            <Text>{value}</Text>
          </View>
        ))}
      </Card>
      <AnswerGroups answers={visit.answers} />
      {materials.length > 0 && (
        <>
          <SectionHeader title={t('visits.materials.title')} />
          <MaterialList materials={materials} />
        </>
      )}
    </>
  );
}
