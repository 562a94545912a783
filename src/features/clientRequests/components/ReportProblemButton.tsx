import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components';

export function ReportProblemButton({ buildingId }: { buildingId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('clientRequests.report')}
      icon="message-alert-outline"
      onPress={() => navigation.navigate('ClientRequestForm', { buildingId })}
    />
  );
}
