import type { Building, Fault, Job } from '@/services/api/types';

export function findOpenFault(
  building: Building,
  { equipmentId, itemId }: Pick<Fault, 'equipmentId' | 'itemId'>,
): Fault | undefined {
  return building.openFaults.find(
    fault => fault.equipmentId === equipmentId && fault.itemId === itemId,
  );
}

/** A job has a `windowTime` once it is finished. Later it leaves a manager's cache. */
export function isJobUnfinished(job: Job | undefined): boolean {
  return job?.windowTime === null;
}
