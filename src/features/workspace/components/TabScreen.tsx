import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useClaims,
  useCompany,
  useCurrentUser,
} from '@/services/workspace/hooks';
import {
  BrandHeader,
  type BrandHeaderAction,
  type CountTileProps,
  type IconAction,
  ScreenBody,
  type ScreenBodyProps,
  ScreenFrame,
} from '@/shared/components';

import { TABS_BY_ROLE } from '../constants/roles';
import { useIsManager } from '../hooks/useIsManager';
import { useUnreadNoticeCount } from '../hooks/useUnreadNoticeCount';
import { StackScreen } from './StackScreen';
import { SyncBanner } from './SyncBanner';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** Defaults to the company's name. */
  subtitle?: string;
  action?: IconAction;
  counts?: CountTileProps[];
}

/** Returns nothing for a role that has a Notifications tab. */
function useBellAction(): BrandHeaderAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useClaims();
  const unreadCount = useUnreadNoticeCount();
  if (TABS_BY_ROLE[role].includes('NoticesTab')) {
    return undefined;
  }
  return {
    icon: 'bell-outline',
    label:
      unreadCount > 0
        ? t('workspace.unreadNotices', { count: unreadCount })
        : t('notices.title'),
    badgeCount: unreadCount,
    onPress: () => navigation.navigate('Notices'),
  };
}

/** Takes the white header when the same screen is pushed on the stack. */
export function TabScreen({
  title,
  subtitle,
  action,
  counts,
  ...bodyProps
}: TabScreenProps) {
  const navigation = useNavigation();
  const company = useCompany();
  const user = useCurrentUser();
  const isManager = useIsManager();
  const bellAction = useBellAction();

  if (navigation.getState()?.type !== 'tab') {
    return <StackScreen title={title} action={action} {...bodyProps} />;
  }
  return (
    <ScreenFrame hasDarkHeader>
      <BrandHeader
        title={title}
        subtitle={subtitle ?? company?.name ?? ''}
        ownerName={(isManager ? company?.name : user?.fullName) ?? ''}
        actions={[action, bellAction].filter(item => item !== undefined)}
        counts={counts}
      />
      <SyncBanner />
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}
