import BackgroundFetch from 'react-native-background-fetch';

/** Runs `work` when the system allows: at best every 15 minutes, and on Android with the app closed too. */
export function runInBackground(work: () => Promise<void>) {
  async function run({ taskId, timeout }: { taskId: string; timeout: boolean }) {
    // With no signal the messages wait for the next turn. An unfinished task would cost us that turn.
    if (!timeout) await work().catch(() => {});
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(run);
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    taskId => run({ taskId, timeout: false }),
    taskId => run({ taskId, timeout: true }),
  ).catch(() => {
    // Background App Refresh is switched off, which is the person's choice.
  });
}
