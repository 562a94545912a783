import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildJob, buildQuote, buildUser } from '../../support/factories';
import { building, renderJobs } from '../jobs/support';

export const client = buildUser({
  role: 'propertyManager',
  fullName: 'Anna Berg',
});

export function buildQuotedJob(quoteOverrides = {}, overrides = {}) {
  return buildJob({
    buildingId: building.id,
    title: 'Replace the heat exchanger',
    status: 'quoted',
    quotes: [buildQuote(quoteOverrides)],
    ...overrides,
  });
}

export async function openJobDetail(user, job, records = {}) {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValueOnce(`plantroom://jobs/${job.id}`);
  const app = await renderJobs(user, [job], records);
  await screen.findByText('Job 1042');
  return app;
}
