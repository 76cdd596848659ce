import { EventLog } from './EventLog';

const NOTE = { userName: 'operator', type: 'note', parameterKey: null, text: 'Sample' } as const;

/** The event with the id n is created at n ms. */
function createEventLog(eventCount: number): EventLog {
  const eventLog = new EventLog();
  for (let createdAtMs = 1; createdAtMs <= eventCount; createdAtMs += 1) {
    eventLog.appendEvent({ ...NOTE, createdAtMs });
  }
  return eventLog;
}

test.each([
  [{}, { firstId: 200, lastId: 101, hasMore: true }],
  [{ beforeId: 101 }, { firstId: 100, lastId: 1, hasMore: false }],
  [
    { fromMs: 50, toMs: 150 },
    { firstId: 150, lastId: 51, hasMore: true },
  ],
  [
    { fromMs: 51, toMs: 150 },
    { firstId: 150, lastId: 51, hasMore: false },
  ],
])('the page of 200 events for %j is %j', (query, expectedPage) => {
  const eventLog = createEventLog(200);

  const { events, hasMore } = eventLog.getPage(query);

  expect({ firstId: events.at(0)?.id, lastId: events.at(-1)?.id, hasMore }).toEqual(expectedPage);
});

test('keeps the times in order when the clock is set back', () => {
  const eventLog = createEventLog(5);

  const event = eventLog.appendEvent({ ...NOTE, createdAtMs: 2 });

  expect(event.createdAtMs).toBe(5);
});
