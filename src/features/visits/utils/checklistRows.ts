import type { DraftAnswer } from '@/services/drafts/types';

import { type EquipmentSnapshot, groupAnswers } from './checklist';

export interface EquipmentRow {
  type: 'equipment';
  equipment: EquipmentSnapshot;
  answerIndex: number;
  answerCount: number;
}

export type ChecklistRow =
  EquipmentRow | { type: 'check' | 'reading'; answerIndex: number };

/** Rows hold indexes instead of answers, so the list's data never changes during a visit. */
export function buildChecklistRows(answers: DraftAnswer[]): ChecklistRow[] {
  return groupAnswers(answers).flatMap(group => [
    {
      type: 'equipment',
      equipment: group.equipment,
      answerIndex: group.startIndex,
      answerCount: group.answers.length,
    },
    ...group.answers.map((answer, index): ChecklistRow => ({
      type: answer.needsReading ? 'reading' : 'check',
      answerIndex: group.startIndex + index,
    })),
  ]);
}
