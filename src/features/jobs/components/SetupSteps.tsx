import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, RowGroup, Text } from '@/shared/components';
import { useTheme } from '@/theme';

import { useSetupSteps } from '../hooks/useSetupSteps';

const STEP_ICONS = {
  building: 'office-building-outline',
  technician: 'account-hard-hat-outline',
  job: 'clipboard-plus-outline',
} as const;

/** The empty state of a company that has no jobs. */
export function SetupSteps() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const steps = useSetupSteps();
  const nextStep = steps.find(step => !step.isDone);
  return (
    <View style={tw`gap-3 pt-2`}>
      <View style={tw`gap-1`}>
        <Text role="heading" variant="heading">
          {t('jobs.setup.title')}
        </Text>
        <Text color="muted">{t('jobs.setup.message')}</Text>
      </View>
      <RowGroup>
        {steps.map(({ name, isDone, open }) => (
          <ListRow
            key={name}
            title={t(`jobs.setup.${name}.title`)}
            subtitle={t(isDone ? 'jobs.setup.done' : `jobs.setup.${name}.hint`)}
            icon={isDone ? 'check' : STEP_ICONS[name]}
            tone={isDone ? 'success' : 'primary'}
            titleColor={open ? undefined : 'muted'}
            onPress={open}
          />
        ))}
      </RowGroup>
      {nextStep?.open && (
        <Button
          label={t(`jobs.setup.${nextStep.name}.next`)}
          onPress={nextStep.open}
        />
      )}
      {nextStep?.name === 'building' && (
        <Button
          variant="plain"
          icon="table-arrow-down"
          label={t('imports.open')}
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </View>
  );
}
