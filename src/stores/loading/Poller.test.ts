import { skipTime } from '../../../test/advanceTime';
import { standardTimers } from '../../services/standardTimers';
import { waitForDelay } from '../../services/waitForDelay';
import { Poller } from './Poller';

/** Each poll takes 1 s, and the interval is 2 s. */
function createPoller() {
  const poll = jest.fn((signal) => waitForDelay(standardTimers, 1000, signal));
  const { signal } = new AbortController();
  return {
    poll,
    poller: new Poller({ poll, getIntervalMs: () => 2000, timers: standardTimers, signal }),
  };
}

test('pollNow waits for a poll that starts after the one in flight', async () => {
  const { poller } = createPoller();
  const startTimeMs = Date.now();
  void poller.pollNow();
  await jest.advanceTimersByTimeAsync(400);

  const elapsedMs = poller.pollNow().then(() => Date.now() - startTimeMs);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await elapsedMs).toBe(2000);
});

test('preserves the interval when the phone’s clock is set back during a poll', async () => {
  const { poll, poller } = createPoller();
  void poller.pollNow();
  await jest.advanceTimersByTimeAsync(0);

  skipTime({ hours: -1 });
  await jest.advanceTimersByTimeAsync(2000);

  expect(poll).toHaveBeenCalledTimes(2);
});
