import { LIMITS } from '@trundle/shared/limits';

/** Query options that read afresh at once, then every 5 seconds while `wanted` and the app is in front. */
export const pollWhile = (wanted: boolean) => ({
  refetchOnMountOrArgChange: true,
  pollingInterval: wanted ? LIMITS.orderPollMs : 0,
  skipPollingIfUnfocused: true,
});
