import type { ActSummary, Building, Job } from '@/services/api/types';

/** An act with the job and building names that identify it. */
export interface ActListing extends ActSummary {
  jobId: string;
  jobTitle: string;
  buildingName: string | undefined;
}

type Jobs = ReadonlyMap<string, Job>;
type Buildings = ReadonlyMap<string, Building>;

function listActs(
  jobs: Jobs,
  buildings: Buildings,
  predicate: (act: ActSummary) => boolean,
): ActListing[] {
  return [...jobs.values()].flatMap(job =>
    job.acts.filter(predicate).map(act => ({
      ...act,
      jobId: job.id,
      jobTitle: job.title,
      buildingName: buildings.get(job.buildingId)?.name,
    })),
  );
}

/** Oldest first. An act of an archived building still needs its decision. */
export function listWaitingActs(
  jobs: Jobs,
  buildings: Buildings,
): ActListing[] {
  return listActs(jobs, buildings, act => act.status === 'submitted').sort(
    (first, second) => Date.parse(first.closedAt) - Date.parse(second.closedAt),
  );
}

export function findActByVisitId(
  jobs: Jobs,
  buildings: Buildings,
  visitId: string,
): ActListing | undefined {
  return listActs(jobs, buildings, act => act.visitId === visitId)[0];
}
