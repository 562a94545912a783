import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VisitDraft } from '@/services/drafts/types';
import { ProgressBar, Text, Touchable } from '@/shared/components';
import { MAX_CHROME_FONT_SCALE, useTheme } from '@/theme';

import { useDraftValue } from '../hooks/useDraft';
import {
  useVisitNavigation,
  VISIT_STEPS,
  type VisitStep,
} from '../hooks/useVisitNavigation';
import { countCompleteAnswers } from '../utils/checklist';

const CURRENT_STEP_PROGRESS = 0.5;

function getChecklistProgress({ answers }: VisitDraft): number {
  return answers.length > 0
    ? countCompleteAnswers(answers) / answers.length
    : 1;
}

interface VisitStepsProps {
  visitId: string;
  currentStep: VisitStep;
}

export function VisitSteps({ visitId, currentStep }: VisitStepsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { openStep } = useVisitNavigation(visitId);
  const checklistProgress = useDraftValue(visitId, getChecklistProgress) ?? 0;
  const isSigned = useDraftValue(visitId, draft => draft.signature !== null);

  function getProgress(step: VisitStep): number {
    if (step === 'Checklist') {
      return checklistProgress;
    }
    if (
      isSigned ||
      VISIT_STEPS.indexOf(step) < VISIT_STEPS.indexOf(currentStep)
    ) {
      return 1;
    }
    return step === currentStep ? CURRENT_STEP_PROGRESS : 0;
  }

  return (
    <View role="tablist" style={tw`-mb-3 flex-row gap-1.5`}>
      {VISIT_STEPS.map(step => (
        <Touchable
          key={step}
          role="tab"
          aria-label={t(`visits.steps.${step}`)}
          aria-selected={step === currentStep}
          onPress={() => openStep(step)}
          style={tw.style(
            'gap-1 py-2',
            step === 'VisitAttachments' ? 'flex-5' : 'flex-3',
          )}
        >
          <View aria-hidden>
            <ProgressBar
              label={t(`visits.steps.${step}`)}
              progress={getProgress(step)}
            />
          </View>
          <Text
            variant="caption"
            color={step === currentStep ? 'foreground' : 'muted'}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {t(`visits.steps.${step}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
