import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/services/api/generated/limits';
import type { Visit } from '@/services/api/types';
import type { DraftMaterial, VisitDraft } from '@/services/drafts/types';
import { SectionHeader, Sheet, Text } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';

import { MaterialForm } from './MaterialForm';
import { MaterialList } from './MaterialList';

interface MaterialsEditorProps {
  /** Absent until the visit starts. */
  draft: VisitDraft | undefined;
  /** Shown until the visit starts. */
  initialMaterials?: Visit['materials'];
  /** Resolves to true once the visit has started. */
  onStartVisit?(): Promise<boolean>;
}

export function MaterialsEditor({
  draft,
  initialMaterials = [],
  onStartVisit,
}: MaterialsEditorProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [editedMaterial, setEditedMaterial] = useState<DraftMaterial>();
  const isFull =
    (draft?.materials ?? initialMaterials).length >= limits.maxVisitMaterials;

  async function openForm(material?: DraftMaterial): Promise<void> {
    if (draft || (await onStartVisit?.())) {
      setEditedMaterial(material);
      sheet.open();
    }
  }

  return (
    <>
      <SectionHeader
        title={t('visits.materials.title')}
        action={
          isFull
            ? undefined
            : { label: t('visits.materials.add'), onPress: () => openForm() }
        }
      />
      {draft ? (
        <MaterialList<DraftMaterial>
          materials={draft.materials}
          onPress={openForm}
        />
      ) : (
        <MaterialList materials={initialMaterials} />
      )}
      {isFull && (
        <Text variant="secondary">
          {t('visits.materials.limitReached', {
            max: limits.maxVisitMaterials,
          })}
        </Text>
      )}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isDismissible={false}
        title={t(
          editedMaterial ? 'visits.materials.edit' : 'visits.materials.add',
        )}
      >
        {draft && (
          <MaterialForm
            draft={draft}
            material={editedMaterial}
            onDone={sheet.close}
          />
        )}
      </Sheet>
    </>
  );
}
