import { skipTime } from '../../../test/advanceTime';
import { waitForDelay } from '../../domain/waitForDelay';
import { Poller } from './Poller';

/** Each poll takes 1 s, and the interval is 2 s. */
function createPoller() {
  const poll = jest.fn((signal) => waitForDelay(1000, signal));
  const { signal } = new AbortController();
  return { poll, poller: new Poller({ poll, getIntervalMs: () => 2000, signal }) };
}

test('pollNow waits for the poll that replaces its own', async () => {
  const { poller } = createPoller();
  const startTimeMs = Date.now();
  const elapsedMs = poller.pollNow().then(() => Date.now() - startTimeMs);
  await jest.advanceTimersByTimeAsync(400);

  void poller.pollNow();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await elapsedMs).toBe(1400);
});

test('keeps the interval when the phone’s clock is set back during a poll', async () => {
  const { poll, poller } = createPoller();
  void poller.pollNow();

  skipTime({ hours: -1 });
  await jest.advanceTimersByTimeAsync(2000);

  expect(poll).toHaveBeenCalledTimes(2);
});
