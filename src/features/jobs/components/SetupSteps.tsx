import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClaims, useCollection } from '@/services/workspace/hooks';
import { IconTile, ListRow, RowGroup, Text } from '@/shared/components';
import { useTheme } from '@/theme';

const STEPS = [
  { name: 'building', icon: 'office-building-outline', route: 'BuildingForm' },
  { name: 'technician', icon: 'account-hard-hat-outline', route: 'UserForm' },
  { name: 'job', icon: 'clipboard-plus-outline', route: 'JobForm' },
] as const;

/** The empty state of a company that has no jobs. */
export function SetupSteps() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isAdmin = useClaims().role === 'admin';
  const buildings = [...useCollection('buildings').values()];
  const users = [...useCollection('users').values()];
  const isStepDone = {
    building: buildings.some(building => !building.archived),
    technician: users.some(user => user.active && user.role === 'technician'),
    job: false,
  };
  return (
    <View style={tw`gap-5 pt-4`}>
      <View style={tw`items-center gap-1.5`}>
        <IconTile icon="clipboard-text-outline" size={64} />
        <Text role="heading" variant="heading" style={tw`mt-2 text-center`}>
          {t('jobs.setup.title')}
        </Text>
        <Text color="muted" style={tw`text-center`}>
          {t('jobs.setup.message')}
        </Text>
      </View>
      <RowGroup>
        {STEPS.filter(({ name }) => isAdmin || name !== 'technician').map(
          ({ name, icon, route }) => {
            const isDone = isStepDone[name];
            const isBlocked = name === 'job' && !isStepDone.building;
            return (
              <ListRow
                key={name}
                title={t(`jobs.setup.${name}.title`)}
                subtitle={t(
                  isDone ? 'jobs.setup.done' : `jobs.setup.${name}.hint`,
                )}
                icon={isDone ? 'check' : icon}
                tone={isDone ? 'success' : 'primary'}
                titleColor={isBlocked ? 'muted' : undefined}
                onPress={
                  isDone || isBlocked
                    ? undefined
                    : () => navigation.navigate(route)
                }
              />
            );
          },
        )}
      </RowGroup>
    </View>
  );
}
