import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { building, job, technician, template } from './fixtures';

export function openStep(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function getResult(item: string, name: string) {
  return within(screen.getByLabelText(item)).getByRole('radio', { name });
}

export function getStoredDrafts(device) {
  return [...device.storage.values]
    .filter(([key]) => key.includes('/drafts/'))
    .map(([, json]) => JSON.parse(json));
}

/** Opens Job Detail as the assignee. `draft` is on the phone before the app starts. */
export async function openJob({ jobOverrides = {}, draft = undefined } = {}) {
  const app = await renderApp({
    user: technician,
    records: {
      jobs: [{ ...job, ...jobOverrides }],
      buildings: [building],
      templates: [template],
    },
    prepare: ({ api, device }) => {
      api.setHandler('POST /jobs/*/start', () => job);
      if (draft) {
        const key = `users/${technician.id}/drafts/${draft.id}`;
        device.storage.values.set(key, JSON.stringify(draft));
      }
    },
  });
  await pressButton(new RegExp(job.title));
  return app;
}

export async function openChecklist(draft = undefined) {
  const app = await openJob({ draft });
  await pressButton(draft ? 'Continue visit' : 'Start visit');
  if (draft?.signature) {
    await pressButton('Checklist');
  }
  await screen.findByLabelText('Seals intact');
  return app;
}

export async function openAct(draft) {
  const app = await openChecklist(draft);
  openStep('Act');
  await screen.findByRole('button', { name: 'Close visit' });
  return app;
}
