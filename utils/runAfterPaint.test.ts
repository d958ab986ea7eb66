import { runAfterPaint } from './runAfterPaint';
import { waitForPaint } from './waitForPaint';

it('calls the callback only after the next frame', async () => {
  const callback = jest.fn();
  runAfterPaint(callback);
  expect(callback).not.toHaveBeenCalled();
  await waitForPaint();
  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not call a cancelled callback', async () => {
  const callback = jest.fn();
  const cancelCall = runAfterPaint(callback);
  cancelCall();
  await waitForPaint();
  expect(callback).not.toHaveBeenCalled();
});
