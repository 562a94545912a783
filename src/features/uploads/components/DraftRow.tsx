import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SignedVisitPill } from '@/features/visits';
import type { VisitDraft } from '@/services/drafts/types';
import { ListRow, PillRow, RowGroup } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

export function DraftRow({ draft }: { draft: VisitDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="clipboard-edit-outline"
        title={draft.job.title}
        subtitle={joinDetails(
          draft.building.name,
          t('uploads.started', {
            time: format.formatDateTime(draft.startedAt),
          }),
        )}
        onPress={() =>
          navigation.navigate(draft.signature ? 'Act' : 'Checklist', {
            visitId: draft.id,
          })
        }
      >
        {draft.signature && (
          <PillRow>
            <SignedVisitPill />
          </PillRow>
        )}
      </ListRow>
    </RowGroup>
  );
}
