import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMeterFormat } from '@/features/meters';
import type { EquipmentCheck } from '@/services/api/endpoints/equipment.api';
import type { Answer } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { Card, Icon, Pill, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

function AnswerLine({ answer }: { answer: Answer }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDecimal } = useFormat();
  const warningText = useMeterFormat().formatWarnings(answer);
  return (
    <View>
      <View style={tw`flex-row items-center gap-2`}>
        <Text style={tw`flex-1`}>{answer.text}</Text>
        {answer.reading !== null && (
          <Text variant="label">
            {formatDecimal(answer.reading, answer.unit)}
          </Text>
        )}
        {answer.result === 'fault' && (
          <Pill label={t('visits.results.fault')} tone="danger" />
        )}
      </View>
      {answer.comment !== '' && (
        <Text variant="secondary">{answer.comment}</Text>
      )}
      {warningText !== '' && (
        <Text variant="secondary" color="warning">
          {warningText}
        </Text>
      )}
    </View>
  );
}

/** One visit's readings, faults and comments. Its other answers are only counted. */
export function EquipmentCheckCard({ check }: { check: EquipmentCheck }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const technician = useRecord('users', check.technicianId);
  const notableAnswers = check.answers.filter(
    answer =>
      answer.reading !== null ||
      answer.result === 'fault' ||
      answer.comment !== '',
  );
  const okCount = check.answers.filter(answer => answer.result === 'ok').length;
  return (
    <Card
      onPress={() =>
        navigation.navigate('ActReview', { visitId: check.visitId })
      }
      style={tw`gap-2`}
    >
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <Text variant="label">{formatDate(check.closedAt)}</Text>
          <Text variant="secondary">
            {joinDetails(
              technician?.fullName,
              okCount > 0 &&
                t('buildings.equipment.checksOk', { count: okCount }),
            )}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} />
      </View>
      {notableAnswers.map(answer => (
        <AnswerLine key={answer.itemId} answer={answer} />
      ))}
    </Card>
  );
}
