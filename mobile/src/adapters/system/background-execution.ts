import pLimit from 'p-limit';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService, { type BackgroundTaskOptions } from 'react-native-background-actions';
import type { BackgroundExecution, BackgroundStatus } from '../../platform/system.ts';

const ANDROID_13_API_LEVEL = 33;
/** Android drops the updates of an app that posts more than five a second. */
const MIN_UPDATE_INTERVAL_MS = 1_000;
const TASK_START_TIMEOUT_MS = 5_000;

const TASK_OPTIONS = {
  taskName: 'transfers',
  taskIcon: { name: 'ic_notification', type: 'drawable' },
  color: '#1B54F0',
  foregroundServiceType: ['dataSync'],
} satisfies Partial<BackgroundTaskOptions>;

type NotificationContent = Pick<BackgroundTaskOptions, 'taskTitle' | 'taskDesc' | 'progressBar'>;

/** Runs a foreground service on Android, and asks for the background time that iOS grants. */
export function createBackgroundExecution(onError: (error: unknown) => void): BackgroundExecution {
  const runSerially = pLimit(1);
  let status: BackgroundStatus | null = null;
  let updateTimer: ReturnType<typeof setTimeout> | undefined;
  let hasRequestedPermission = false;

  async function applyStatus(): Promise<void> {
    if (status === null) {
      if (BackgroundService.isRunning()) await BackgroundService.stop();
    } else if (BackgroundService.isRunning()) {
      updateTimer ??= setTimeout(() => void runSerially(updateNotification).catch(onError), MIN_UPDATE_INTERVAL_MS);
    } else if (AppState.currentState !== 'background') {
      // Android refuses to start a foreground service from the background.
      await startTask(status);
      if (!hasRequestedPermission) requestNotificationPermission().catch(onError);
      hasRequestedPermission = true;
    }
  }

  async function updateNotification(): Promise<void> {
    updateTimer = undefined;
    if (status === null || !BackgroundService.isRunning()) return;
    await BackgroundService.updateNotification(toNotificationContent(status));
  }

  // iOS has ended the task. Foregrounding starts another one, which earns background time again.
  BackgroundService.on('expiration', () => void runSerially(() => BackgroundService.stop()).catch(onError));
  AppState.addEventListener('change', () => void runSerially(applyStatus).catch(onError));

  return {
    setStatus(newStatus) {
      status = newStatus;
      return runSerially(applyStatus);
    },
  };
}

/** Waits until the task runs, because stopping a service that is not yet in the foreground crashes the Android app. */
async function startTask(status: BackgroundStatus): Promise<void> {
  let reportStart: () => void;
  const started = new Promise<void>((resolve) => (reportStart = resolve));

  /** Never resolves. While it is pending, Android keeps JavaScript timers running. */
  function runTask(): Promise<void> {
    reportStart();
    return new Promise(() => undefined);
  }

  await BackgroundService.start(runTask, { ...TASK_OPTIONS, ...toNotificationContent(status) });
  const timeout = setTimeout(() => reportStart(), TASK_START_TIMEOUT_MS);
  await started;
  clearTimeout(timeout);
}

/** The service also runs when the permission is denied, only without a visible notification. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

function toNotificationContent({ title, description, progress }: BackgroundStatus): NotificationContent {
  return { taskTitle: title, taskDesc: description, progressBar: { max: 100, value: Math.floor(progress * 100) } };
}
