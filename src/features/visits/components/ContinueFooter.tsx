import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useObservable } from '@/services/runtime/useObservable';
import { useWorkspace } from '@/services/workspace/hooks';
import { Button, ButtonRow, Icon, Text } from '@/shared/components';
import { useTheme } from '@/theme';

import { useDraft } from '../hooks/useDraft';
import {
  useVisitNavigation,
  type VisitStep,
} from '../hooks/useVisitNavigation';
import { countCompleteAnswers } from '../utils/checklist';

interface ContinueFooterProps {
  visitId: string;
  nextStep: VisitStep;
}

export function ContinueFooter({ visitId, nextStep }: ContinueFooterProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { openStep } = useVisitNavigation(visitId);
  const answers = useDraft(visitId)?.answers ?? [];
  // A write takes milliseconds, so a "saving" text would only flicker.
  const hasFailed = useObservable(useWorkspace().drafts.saveState) === 'failed';
  const color = hasFailed ? 'danger' : 'muted';
  return (
    <ButtonRow>
      <View>
        {answers.length > 0 && (
          <Text variant="label">
            {t('visits.checked', {
              checked: countCompleteAnswers(answers),
              total: answers.length,
            })}
          </Text>
        )}
        <View style={tw`flex-row items-center gap-1`}>
          <Icon name={hasFailed ? 'close' : 'check'} size={14} color={color} />
          <Text variant="secondary" color={color} style={tw`shrink`}>
            {t(hasFailed ? 'visits.storage.failed' : 'visits.storage.saved')}
          </Text>
        </View>
      </View>
      <Button label={t('visits.continue')} onPress={() => openStep(nextStep)} />
    </ButtonRow>
  );
}
