import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { createBackgroundExecution } from './background-execution.ts';

jest.mock('react-native-background-actions', () => ({
  on: jest.fn(),
  isRunning: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  updateNotification: jest.fn(),
}));

const STATUS = { title: 'Sending', description: '3 files', progress: 0 };

const service = jest.mocked(BackgroundService);
let execution;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  service.isRunning.mockImplementation(() => service.start.mock.calls.length > service.stop.mock.calls.length);
  service.start.mockImplementation(async (runTask) => void runTask());
  execution = createBackgroundExecution(jest.fn());
});

async function changeAppState(state) {
  AppState.currentState = state;
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  handleChange(state);
  await jest.advanceTimersByTimeAsync(0);
}

test('starts one dataSync service for overlapping calls', async () => {
  await Promise.all([execution.setStatus(STATUS), execution.setStatus(STATUS)]);

  expect(service.start.mock.calls).toMatchObject([[expect.any(Function), { foregroundServiceType: ['dataSync'] }]]);
});

test('shows only the latest of the updates within a second', async () => {
  for (const progress of [0, 0.1, 0.2, 0.5]) await execution.setStatus({ ...STATUS, progress });

  await jest.advanceTimersByTimeAsync(1_000);

  expect(service.updateNotification.mock.calls).toMatchObject([[{ progressBar: { max: 100, value: 50 } }]]);
});

test('posts no notification after the service has stopped', async () => {
  for (const status of [STATUS, STATUS, null]) await execution.setStatus(status);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(service.updateNotification).not.toHaveBeenCalled();
});

test('stops the service only after its task has started', async () => {
  service.start.mockImplementation(async (runTask) => void setTimeout(runTask, 100));
  void execution.setStatus(STATUS);
  await jest.advanceTimersByTimeAsync(0);

  void execution.setStatus(null);
  await jest.advanceTimersByTimeAsync(99);
  expect(service.stop).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(service.stop).toHaveBeenCalledTimes(1);
});

test('defers a start in the background until the app is in the foreground', async () => {
  await changeAppState('background');

  await execution.setStatus(STATUS);
  expect(service.start).not.toHaveBeenCalled();

  await changeAppState('active');
  expect(service.start).toHaveBeenCalledTimes(1);
});

test('requests background time again after it has expired', async () => {
  await execution.setStatus(STATUS);
  await changeAppState('background');

  const [, handleExpiration] = service.on.mock.lastCall;
  handleExpiration();
  await changeAppState('active');

  expect(service.start).toHaveBeenCalledTimes(2);
});
