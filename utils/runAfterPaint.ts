import { waitForPaint } from './waitForPaint';

/** Calls `callback` once the next frame has been drawn. Returns a function that cancels the call. */
export function runAfterPaint(callback: () => unknown) {
  let isCancelled = false;
  waitForPaint().then(() => {
    if (!isCancelled) callback();
  });
  return () => {
    isCancelled = true;
  };
}
