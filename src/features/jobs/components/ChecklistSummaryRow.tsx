import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildChecklist } from '@/features/visits';
import type { Building, Template } from '@/services/api/types';
import { ListRow, Sheet } from '@/shared/components';
import { EQUIPMENT_KIND_APPEARANCE } from '@/shared/constants';
import { useDisclosure } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

interface ChecklistSummaryRowProps {
  template: Template;
  building: Building;
}

/** Counts the checklist's rows, and opens a preview of the template's items. */
export function ChecklistSummaryRow({
  template,
  building,
}: ChecklistSummaryRowProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const summary = useMemo(() => {
    const answers = buildChecklist(template, building);
    const equipmentIds = new Set(
      answers.flatMap(answer => answer.equipmentId ?? []),
    );
    const items = t('templates.itemCount', { count: answers.length });
    const equipment = t('jobs.detail.equipmentCount', {
      count: equipmentIds.size,
    });
    return equipmentIds.size > 0
      ? t('jobs.detail.checklistSummary', { items, equipment })
      : items;
  }, [template, building, t]);
  return (
    <>
      <ListRow
        title={template.name}
        subtitle={summary}
        icon="format-list-checks"
        tone="info"
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={template.name}
        subtitle={summary}
      >
        <View>
          {template.items.map(item => (
            <ListRow
              key={item.id}
              title={item.text}
              subtitle={joinDetails(
                t(`common.equipmentKinds.${item.equipmentKind}`),
                item.unit,
              )}
              {...EQUIPMENT_KIND_APPEARANCE[item.equipmentKind]}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
