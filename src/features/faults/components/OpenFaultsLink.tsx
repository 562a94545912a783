import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Building } from '@/services/api/types';
import { Pill, Touchable } from '@/shared/components';
import { useTheme } from '@/theme';

export function OpenFaultsLink({ building }: { building: Building }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const count = building.openFaults.length;
  const label = t('faults.count', { count });
  return (
    count > 0 && (
      <Touchable
        aria-label={label}
        onPress={() =>
          navigation.navigate('Faults', { buildingId: building.id })
        }
        style={tw`-my-3 justify-center self-start py-3`}
      >
        <Pill label={label} tone="danger" icon="alert-outline" />
      </Touchable>
    )
  );
}
