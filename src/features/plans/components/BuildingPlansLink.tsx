import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsManager } from '@/features/workspace';
import type { Building } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';
import { Pill, Touchable } from '@/shared/components';
import { useTheme } from '@/theme';

/** A manager's pill that opens the building's plans, or the form of its first one. */
export function BuildingPlansLink({ building }: { building: Building }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const count = [...useCollection('plans').values()].filter(
    plan => plan.buildingId === building.id,
  ).length;
  if (!isManager || building.archived) {
    return null;
  }
  const label =
    count > 0 ? t('plans.planCount', { count }) : t('plans.addPlan');
  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        navigation.navigate(count > 0 ? 'Plans' : 'PlanForm', {
          buildingId: building.id,
        })
      }
      style={tw`-my-3 justify-center py-3`}
    >
      <Pill label={label} tone="primary" icon="repeat" />
    </Touchable>
  );
}
