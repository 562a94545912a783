import type { LinkingOptions } from '@react-navigation/native';

import { LINK_PREFIX } from '@/shared/navigation/links';
import type { RootStackParamList } from '@/shared/navigation/routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  // IncomingLinkProvider receives links, because they may precede the sign-in.
  getInitialURL: () => null,
  subscribe: () => undefined,
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Home',
    screens: {
      Home: '',
      JobDetail: 'jobs/:jobId',
      BuildingDetail: 'buildings/:buildingId',
      ActReview: 'visits/:visitId',
      ScheduleRequest: 'schedule-requests/:requestId',
      Notices: 'notices',
      Uploads: 'uploads',
    },
  },
};
