import type { Job } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';

import { isJobUnfinished } from '../utils/faults';
import { FaultRows } from './FaultRows';

/** The open faults of an unfinished job's building. */
export function JobFaults({ job }: { job: Job }) {
  const building = useRecord('buildings', job.buildingId);
  return building && isJobUnfinished(job) ? (
    <FaultRows buildingId={building.id} faults={building.openFaults} />
  ) : null;
}
