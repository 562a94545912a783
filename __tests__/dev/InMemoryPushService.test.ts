import { InMemoryPushService } from '../../dev/device/InMemoryPushService';

const PAYLOAD = { title: 'Time to leave', body: '', link: 'plantroom://jobs' };
const MINUTE_MS = 60_000;

async function scheduleReminder(permissionStatus) {
  const push = new InMemoryPushService(() => permissionStatus);
  const listener = jest.fn();
  push.onMessage(listener);
  await push.scheduleLocal('job', new Date(Date.now() + MINUTE_MS), PAYLOAD);
  return { push, listener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers a reminder once, when it is due', async () => {
  const { listener } = await scheduleReminder('granted');

  jest.advanceTimersByTime(MINUTE_MS - 1);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(MINUTE_MS);

  expect(listener.mock.calls).toEqual([
    [{ id: 'job', event: 'delivered', payload: PAYLOAD }],
  ]);
});

it('does not deliver a cancelled reminder', async () => {
  const { push, listener } = await scheduleReminder('granted');

  await push.cancelLocal('job');
  jest.advanceTimersByTime(MINUTE_MS);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers nothing while notifications are denied', async () => {
  const { listener } = await scheduleReminder('denied');

  jest.advanceTimersByTime(MINUTE_MS);

  expect(listener).not.toHaveBeenCalled();
});
