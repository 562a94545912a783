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

  function openNotice(): void {
    markRead([notice]);
    const link = getLink(notice);
    if (!link || !openLink(link)) {
      showToast(t('errors.codes.not_found'), 'error');
    }
  }

  return (
    <Card style={tw`p-0`}>
      <Touchable onPress={openNotice} style={tw`flex-row gap-3 p-3.5`}>
        <IconTile icon={icon} tone={tone} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant={notice.read ? 'body' : 'label'} style={tw`pr-6`}>
            {t([`notices.kinds.${notice.kind}`, 'notices.unknownKind'], {
              actorName: notice.actorName ?? t('notices.unknownActor'),
              count: notice.jobCount ?? 1,
            })}
          </Text>
          {notice.jobTitle ? (
            <Text variant="secondary" color="foreground">
              {notice.jobTitle}
            </Text>
          ) : null}
          {notice.reason ? (
            <Text variant="secondary" color="foreground" numberOfLines={4}>
              {t('notices.reason', { reason: notice.reason })}
            </Text>
          ) : null}
          <Text variant="secondary">
            {joinDetails(
              notice.buildingName,
              format.formatDateTime(notice.createdAt),
            )}
          </Text>
        </View>
      </Touchable>
      {!notice.read && (
        <Touchable
          aria-label={t('notices.markRead')}
          onPress={() => markRead([notice])}
          style={tw`absolute right-0 top-0 items-center justify-center`}
        >
          <View style={tw`h-2.5 w-2.5 rounded-full bg-primary`} />
        </Touchable>
      )}
    </Card>
  );
}
