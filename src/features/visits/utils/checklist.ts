import { READING_RULES } from '@/features/workspace';
import type { Answer, Building, Template } from '@/services/api/types';
import type { DraftAnswer } from '@/services/drafts/types';
import { EQUIPMENT_KINDS } from '@/shared/constants';
import { parseDecimal } from '@/shared/utils';

export type { Answer };
export type AnswerResult = Answer['result'];
export type EquipmentSnapshot = Pick<
  Answer,
  'equipmentId' | 'equipmentKind' | 'equipmentLabel' | 'equipmentSerial'
>;

export interface AnswerGroup<Item> {
  equipment: EquipmentSnapshot;
  /** The index of `answers[0]` in the whole checklist. */
  startIndex: number;
  answers: Item[];
}

/** Repeats each item for every unit of its kind, or once if the building has none. */
export function buildChecklist(
  template: Template | undefined,
  building: Building,
): DraftAnswer[] {
  return EQUIPMENT_KINDS.flatMap(kind => {
    const items = (template?.items ?? []).filter(
      item => item.equipmentKind === kind,
    );
    const units = building.equipment.filter(unit => unit.kind === kind);
    return (units.length > 0 ? units : [null]).flatMap(equipment =>
      items.map(item => ({
        itemId: item.id,
        equipmentId: equipment?.id ?? null,
        equipmentKind: kind,
        equipmentLabel: equipment?.label ?? null,
        equipmentSerial: equipment?.serial ?? null,
        text: item.text,
        needsReading: item.needsReading,
        unit: item.unit,
        cumulative: item.cumulative,
        expectedMin: item.expectedMin,
        expectedMax: item.expectedMax,
        result: null,
        readingText: '',
        meterReplaced: false,
        warnings: [],
        comment: '',
        photoKeys: [],
      })),
    );
  });
}

export function getAnswerKey(
  answer: Pick<Answer, 'itemId' | 'equipmentId'>,
): string {
  return `${answer.itemId}/${answer.equipmentId}`;
}

export function isAnswerComplete(answer: DraftAnswer): boolean {
  return (
    answer.result !== null &&
    (!answer.needsReading ||
      parseDecimal(answer.readingText, READING_RULES).error === null)
  );
}

export function countCompleteAnswers(answers: DraftAnswer[]): number {
  return answers.filter(isAnswerComplete).length;
}

/** Groups consecutive answers of the same equipment. */
export function groupAnswers<Item extends EquipmentSnapshot>(
  answers: Item[],
): AnswerGroup<Item>[] {
  const groups: AnswerGroup<Item>[] = [];
  answers.forEach((answer, index) => {
    const group = groups[groups.length - 1];
    if (
      group?.equipment.equipmentKind === answer.equipmentKind &&
      group.equipment.equipmentId === answer.equipmentId
    ) {
      group.answers.push(answer);
    } else {
      groups.push({ equipment: answer, startIndex: index, answers: [answer] });
    }
  });
  return groups;
}

/** The number on an N/A item is a formality, and is never shown. */
export function getShownReading(answer: Answer): string | null {
  return answer.result === 'na' ? null : answer.reading;
}
