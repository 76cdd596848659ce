import { HOUR_MS } from '../time';
import { createInitialEventLog } from './initialEventLog';

test('omits the note in a run of less than 2 h', () => {
  const eventLog = createInitialEventLog({ fromMs: 0, toMs: HOUR_MS });

  expect(eventLog.getPage({}, 'viewer').records.map(({ type }) => type)).toEqual([
    'change',
    'change',
  ]);
});

test('sorts the note before a later feed start', () => {
  const eventLog = createInitialEventLog({ fromMs: 0, toMs: 3 * HOUR_MS });

  expect(eventLog.getPage({}, 'viewer').records.map(({ type }) => type)).toEqual([
    'change',
    'note',
    'change',
  ]);
});

test('spaces eventCount notes evenly', () => {
  const eventLog = createInitialEventLog({ fromMs: 1000, toMs: 4000 }, 2);

  expect(eventLog.getPage({}, 'viewer').records).toMatchObject([
    { createdAtMs: 3000, text: 'Sample 2' },
    { createdAtMs: 2000, text: 'Sample 1' },
  ]);
});
