import { useTranslation } from 'react-i18next';

import { CachedList, StackScreen } from '@/features/workspace';
import { Button, EmptyState, SectionHeader } from '@/shared/components';

import { DraftRow } from '../components/DraftRow';
import { OutboxItemCard } from '../components/OutboxItemCard';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { useUploads } from '../hooks/useUploads';
import type { UploadRow } from '../utils/uploadRows';

export function UploadsScreen() {
  const { t } = useTranslation();
  const { rows, sendNow } = useUploads();

  function renderRow({ item: row }: { item: UploadRow }) {
    switch (row.type) {
      case 'header':
        return <SectionHeader title={t(`uploads.sections.${row.section}`)} />;
      case 'item':
        return <OutboxItemCard item={row.item} />;
      case 'draft':
        return <DraftRow draft={row.draft} />;
    }
  }

  return (
    <StackScreen
      title={t('uploads.title')}
      hasBanner={false}
      isScrollable={false}
      footer={
        <Button
          label={t('uploads.sendNow')}
          icon="cloud-upload-outline"
          onPress={sendNow}
        />
      }
    >
      <CachedList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        header={<SyncStatusCard />}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('uploads.empty.title')}
            message={t('uploads.empty.message')}
          />
        }
      />
    </StackScreen>
  );
}
