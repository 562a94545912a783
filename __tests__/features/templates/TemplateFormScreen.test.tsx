import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildTemplate,
  buildTemplateItem,
  buildUser,
} from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import {
  captureRequestBody,
  fillField,
  openFromMoreTab,
  pressButton,
} from '../../support/userActions';

const seals = buildTemplateItem();
const leaks = buildTemplateItem({ text: 'No leaks' });

function openTemplates(items = [seals, leaks]) {
  return openFromMoreTab(/Checklist templates/, {
    user: buildUser({ role: 'manager' }),
    records: { templates: [buildTemplate({ name: 'Monthly round', items })] },
  });
}

async function openEditor(items?) {
  const app = await openTemplates(items);
  await pressButton(/Monthly round/);
  await screen.findByLabelText('Name');
  return app;
}

it('refuses a template without items', async () => {
  await openTemplates();
  await pressButton('New template');
  await fillField('Name', 'Pumps');

  await pressButton('Save');

  expect(await screen.findByText('Add at least one item.')).toBeOnTheScreen();
});

it('refuses a reading without a unit', async () => {
  await openEditor();
  await pressButton('Edit No leaks');
  fireEvent.press(await screen.findByRole('switch'));

  await pressButton('Done');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

it('keeps item IDs when items are reordered', async () => {
  const { api } = await openEditor();
  await pressButton('Move No leaks up');

  const body = await captureRequestBody(api, 'PATCH /templates/*', 'Save');

  expect(body.items.map(item => item.id)).toEqual([leaks.id, seals.id]);
});

it('removes an item after a confirmation', async () => {
  const { api } = await openEditor();
  await pressButton('Edit No leaks');
  await pressButton('Remove item');
  await pressButton('Remove');
  await screen.findByText('Water meter · 1 item');

  const body = await captureRequestBody(api, 'PATCH /templates/*', 'Save');

  expect(body.items.map(item => item.id)).toEqual([seals.id]);
});

it('renders only a window of 350 items', async () => {
  await openEditor(
    Array.from({ length: 350 }, (_, index) =>
      buildTemplateItem({ text: `Item ${index}` }),
    ),
  );

  expect((await screen.findAllByText(/^Item \d+$/)).length).toBeLessThan(100);
});

it('shows why a template in use cannot be deleted', async () => {
  const { api } = await openEditor();
  api.setHandler('DELETE /templates/*', () =>
    createErrorResponse(409, 'template_in_use'),
  );

  await pressButton('Delete template');
  await pressButton('Delete');

  expect(
    await screen.findByText(
      'Open jobs or recurring plans still use this checklist.',
    ),
  ).toBeOnTheScreen();
});
