import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { defineBackgroundTasks } from '../backgroundTasks';
import { LOCATION_TASK } from '../location';

const AT = '2027-01-07T09:00:00.000Z';

const runtime = { workInBackground: jest.fn(), reportPosition: jest.fn() };

const run = (name, body) => new Map(defineTask.mock.calls).get(name)(body);

const fix = coords => ({
  timestamp: Date.parse(AT),
  coords: { latitude: 51.45, longitude: -2.6, accuracy: 15, ...coords },
});

const deliver = (...locations) => run(LOCATION_TASK, { data: { locations } });

beforeEach(() => defineBackgroundTasks(runtime));

test('the task that is registered sends and syncs', async () => {
  const [name] = registerTaskAsync.mock.lastCall;

  expect(await run(name)).toBe(BackgroundTaskResult.Success);
  expect(runtime.workInBackground).toHaveBeenCalledTimes(1);
});

test('of several fixes, only the last is reported', async () => {
  await deliver(fix({ latitude: 50 }), fix());

  expect(runtime.reportPosition.mock.calls).toEqual([
    [{ lat: 51.45, lng: -2.6, accuracyM: 15, at: AT }],
  ]);
});

test.each([null, -1])('an accuracy of %s is reported as 0', async accuracy => {
  await deliver(fix({ accuracy }));

  expect(runtime.reportPosition.mock.lastCall[0].accuracyM).toBe(0);
});

test.each([
  ['an error', { data: null, error: { code: 1 } }],
  ['no fix', { data: { locations: [] } }],
])('%s reports nothing', async (_what, body) => {
  await run(LOCATION_TASK, body);

  expect(runtime.reportPosition).not.toHaveBeenCalled();
});
