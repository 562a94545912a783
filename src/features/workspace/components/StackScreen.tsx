import { StackLayout, type StackLayoutProps } from '@/shared/components';

import { SyncBanner } from './SyncBanner';

interface StackScreenProps extends Omit<StackLayoutProps, 'banner'> {
  hasBanner?: boolean;
}

export function StackScreen({ hasBanner = true, ...props }: StackScreenProps) {
  return <StackLayout banner={hasBanner && <SyncBanner />} {...props} />;
}
