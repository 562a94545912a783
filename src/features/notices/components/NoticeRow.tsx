import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text, Touchable, useToast } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useOpenLink } from '@/shared/navigation/links';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { getNoticeKindDefinition } from '../constants/noticeKinds';
import { useNotices } from '../context/NoticesProvider';
import type { ListedNotice } from '../utils/noticeList';

export function NoticeRow({ notice }: { notice: ListedNotice }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const format = useFormat();
  const openLink = useOpenLink();
  const showToast = useToast();
  const { markRead } = useNotices();
  const { icon, tone, getLink } = getNoticeKindDefinition(notice.kind);
  const subject = joinDetails(notice.jobTitle, notice.buildingName);

  function openNotice(): void {
    markRead([notice]);
    const link = getLink(notice);
    if (!link || !openLink(link)) {
      showToast(t('notices.unavailable'), 'error');
    }
  }

  return (
    <Card style={tw`flex-row items-start p-0`}>
      <Touchable
        onPress={openNotice}
        style={tw.style(
          'flex-1 flex-row gap-3 py-3.5 pl-3.5',
          notice.read && 'pr-3.5',
        )}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant={notice.read ? 'body' : 'label'}>
            {t([`notices.kinds.${notice.kind}`, 'notices.unknownKind'], {
              actorName: notice.actorName ?? t('notices.unknownActor'),
            })}
          </Text>
          {subject ? <Text variant="secondary">{subject}</Text> : null}
          {notice.reason ? (
            <Text variant="secondary" color="foreground" numberOfLines={4}>
              {t('notices.reason', { reason: notice.reason })}
            </Text>
          ) : null}
          <Text variant="caption" color="muted">
            {format.formatDateTime(notice.createdAt)}
          </Text>
        </View>
      </Touchable>
      {!notice.read && (
        <Touchable
          aria-label={t('notices.markRead')}
          onPress={() => markRead([notice])}
          style={tw`items-center justify-center`}
        >
          <View style={tw`h-2.5 w-2.5 rounded-full bg-primary`} />
        </Touchable>
      )}
    </Card>
  );
}
