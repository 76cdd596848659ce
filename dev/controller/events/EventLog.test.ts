import { EventLog } from './EventLog';

const NOTE = { userName: 'operator', type: 'note', parameterKey: null, text: 'Sample' } as const;

/** The nth note is created at n ms. */
function appendNotes(eventLog: EventLog, noteCount: number): void {
  for (let createdAtMs = 1; createdAtMs <= noteCount; createdAtMs += 1) {
    eventLog.appendEvent({ ...NOTE, createdAtMs });
  }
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
  const eventLog = new EventLog();
  appendNotes(eventLog, 200);

  const { records, hasMore } = eventLog.getPage(query, 'viewer');

  expect({ firstId: records.at(0)?.id, lastId: records.at(-1)?.id, hasMore }).toEqual(expectedPage);
});

test('an event that the role may not read does not count toward the page size', () => {
  const eventLog = new EventLog();
  appendNotes(eventLog, 100);
  eventLog.appendEvent({ ...NOTE, createdAtMs: 101, minimumRole: 'admin' });

  const { records } = eventLog.getPage({}, 'viewer');

  expect(records).toHaveLength(100);
});

test('hasMore ignores an older event that the role may not read', () => {
  const eventLog = new EventLog();
  eventLog.appendEvent({ ...NOTE, createdAtMs: 0, minimumRole: 'admin' });
  appendNotes(eventLog, 100);

  const { hasMore } = eventLog.getPage({}, 'viewer');

  expect(hasMore).toBe(false);
});

test('keeps the times in order when the clock is set back', () => {
  const eventLog = new EventLog();
  appendNotes(eventLog, 5);

  const event = eventLog.appendEvent({ ...NOTE, createdAtMs: 2 });

  expect(event.createdAtMs).toBe(5);
});
