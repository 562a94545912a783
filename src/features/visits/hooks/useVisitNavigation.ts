import { StackActions, useNavigation } from '@react-navigation/native';

import { createId } from '@/services/runtime/createId';

export const VISIT_STEPS = ['Checklist', 'VisitAttachments', 'Act'] as const;

export type VisitStep = (typeof VISIT_STEPS)[number];

// Returns to a step that is already in the stack, and keeps its parameters.
const STEP_OPTIONS = { pop: true, merge: true };

export function useVisitNavigation(visitId: string) {
  const navigation = useNavigation();

  function openStep(step: VisitStep): void {
    navigation.navigate(step, { visitId }, STEP_OPTIONS);
  }

  function openAnswer(answerIndex: number, highlightsIncomplete = false): void {
    navigation.navigate(
      'Checklist',
      {
        visitId,
        highlightsIncomplete,
        scrollRequest: { id: createId(), answerIndex },
      },
      STEP_OPTIONS,
    );
  }

  /** Returns to the screen from which the visit was opened. */
  function leaveVisit(): void {
    const routes = [...(navigation.getState()?.routes ?? [])].reverse();
    const stepCount = routes.findIndex(
      route => !VISIT_STEPS.some(step => step === route.name),
    );
    if (stepCount > 0) {
      navigation.dispatch(StackActions.pop(stepCount));
    }
  }

  return { openStep, openAnswer, leaveVisit };
}
