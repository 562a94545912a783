import { createPhone } from '../../support/createPhone';
import { flushTasks } from '../../support/manualClock';

let phone;

const getDraft = () => phone.workspace.drafts.getDraft('visit-1');
const getSaveState = () => phone.workspace.drafts.saveState.getValue();

function updateDraft(changes) {
  phone.workspace.drafts.update('visit-1', draft => ({ ...draft, ...changes }));
}

beforeEach(async () => {
  phone = await createPhone();
  await phone.workspace.drafts.add({
    id: 'visit-1',
    photos: [],
    workSummary: 'Stored',
  });
});

it('stores two edits that follow each other before the first write ends', async () => {
  updateDraft({ workSummary: 'Flushed' });
  updateDraft({ signerName: 'Anna Berg' });
  await flushTasks();

  await phone.restart();

  expect(getDraft()).toMatchObject({
    workSummary: 'Flushed',
    signerName: 'Anna Berg',
  });
});

it('keeps a draft through a cache reset and a sign-out', async () => {
  await phone.workspace.sync.run();
  await phone.manager.signOut();

  await phone.signIn();

  expect(getDraft().workSummary).toBe('Stored');
});

it('removes a draft once its visit is delivered', async () => {
  await phone.closeVisit();

  expect(getDraft()).toBeUndefined();
});

describe('when a write fails', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });

  it('reports full storage, and stores the edit on the next flush', async () => {
    phone.device.storage.setMany.mockRejectedValueOnce(new Error('disk full'));
    updateDraft({ workSummary: 'Flushed' });
    await flushTasks();
    expect(getSaveState()).toBe('failed');

    await phone.workspace.drafts.flush();
    await phone.restart();

    expect(getDraft().workSummary).toBe('Flushed');
  });

  it('keeps the earlier draft', async () => {
    phone.device.storage.setMany.mockRejectedValueOnce(new Error('disk full'));
    updateDraft({ workSummary: 'Flushed' });
    await flushTasks();

    await phone.restart();

    expect(getDraft().workSummary).toBe('Stored');
  });
});
