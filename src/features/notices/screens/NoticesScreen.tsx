import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/features/reminders';
import {
  CachedList,
  TabScreen,
  useUnreadNoticeCount,
} from '@/features/workspace';
import { EmptyState, SectionHeader } from '@/shared/components';

import { NoticeRow } from '../components/NoticeRow';
import { useNotices } from '../context/NoticesProvider';

export function NoticesScreen() {
  const { t } = useTranslation();
  const { notices, markRead } = useNotices();
  const unreadCount = useUnreadNoticeCount();
  return (
    <TabScreen title={t('notices.title')} isScrollable={false}>
      <CachedList
        data={notices}
        keyExtractor={notice => notice.id}
        renderItem={({ item }) => <NoticeRow notice={item} />}
        header={
          <>
            <NotificationPermissionBanner />
            {unreadCount > 0 && (
              <SectionHeader
                title={t('notices.unread', { count: unreadCount })}
                action={{
                  label: t('notices.markAllRead'),
                  icon: 'check-all',
                  onPress: () => markRead(notices),
                }}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notices.empty.title')}
            message={t('notices.empty.message')}
          />
        }
      />
    </TabScreen>
  );
}
