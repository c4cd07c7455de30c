import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundFetch } from '../../src/adapters/backgroundFetch';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('the defined task is registered with an interval in minutes', () => {
  registerBackgroundFetch(jest.fn());

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  ['resolves', 'Success', () => Promise.resolve()],
  ['rejects', 'Failed', () => Promise.reject(new Error('unreachable'))],
])('a fetch that %s reports %s', async (outcome, expectedResultName, runFetch) => {
  registerBackgroundFetch(runFetch);
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult[expectedResultName]);
});
