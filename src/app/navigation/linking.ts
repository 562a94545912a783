import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/shared/navigation/routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['plantroom://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Home',
    screens: {
      Home: '',
      JobDetail: 'jobs/:jobId',
      BuildingDetail: 'buildings/:buildingId',
      ActReview: 'visits/:visitId',
      Notices: 'notices',
      Uploads: 'uploads',
    },
  },
};
