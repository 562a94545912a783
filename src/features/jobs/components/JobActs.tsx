import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ACT_STATUS_TONES } from '@/features/workspace';
import type { ActSummary } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';
import {
  ListRow,
  Pill,
  PillRow,
  RowGroup,
  SectionHeader,
} from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

/** Lists `acts` newest first. */
export function JobActs({ acts }: { acts: readonly ActSummary[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const users = useCollection('users');
  if (acts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('jobs.detail.acts')} />
      <RowGroup>
        {[...acts].reverse().map(act => (
          <ListRow
            key={act.id}
            title={t('acts.documentTitle', { number: act.number })}
            subtitle={joinDetails(
              formatDateTime(act.closedAt),
              users.get(act.technicianId)?.fullName,
            )}
            onPress={() =>
              navigation.navigate('ActReview', { visitId: act.visitId })
            }
          >
            <PillRow>
              <Pill
                label={t(`acts.statuses.${act.status}`)}
                tone={ACT_STATUS_TONES[act.status]}
              />
            </PillRow>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
