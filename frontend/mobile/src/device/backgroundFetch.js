import BackgroundFetch from 'react-native-background-fetch';

/** The shortest period that either system allows. Both may wait longer. */
const PERIOD_MINUTES = 15;

/** Has the system run `work` now and then while the app is not in front. Call it before React starts. */
export async function scheduleBackgroundFetch(work) {
  const finish = taskId => BackgroundFetch.finish(taskId);
  const run = taskId => work().finally(() => finish(taskId));

  // Android starts this with no screen once the app has been closed.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  const options = {
    minimumFetchInterval: PERIOD_MINUTES,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  };
  // Refused when Background App Refresh is off. Alerts then wait until the app is opened.
  await BackgroundFetch.configure(options, run, finish).catch(() => {});
}
