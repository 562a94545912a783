import type { ReactElement } from 'react';

import type { Building } from '@/services/api/types';

export interface BuildingTabProps {
  building: Building;
  /** The summary and the segments, which scroll with the tab's list. */
  header: ReactElement;
}
