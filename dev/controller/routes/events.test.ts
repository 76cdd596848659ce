import { StandInController } from '../StandInController';
import { NETWORK_CONFIG, NEW_USER, PID_SETTINGS } from '../testBodies';
import { fetchEvents, sendRequestAs } from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

describe('GET /events', () => {
  test('lists the events of the default run, newest first', async () => {
    const response = await sendRequestAs(controller, 'viewer', 'GET', '/events');

    expect(response.body).toEqual({
      events: [
        {
          id: '3',
          createdAt: '2027-01-07T10:00:00.000Z',
          userName: 'operator',
          type: 'note',
          parameterKey: null,
          text: 'Sample 3, OD600 4.2',
        },
        {
          id: '2',
          createdAt: '2027-01-07T01:33:36.000Z',
          userName: 'operator',
          type: 'change',
          parameterKey: 'substrateA',
          text: 'Substrate A mode changed from Off to Auto',
        },
        {
          id: '1',
          createdAt: '2027-01-06T18:00:00.000Z',
          userName: 'operator',
          type: 'change',
          parameterKey: null,
          text: 'Run started',
        },
      ],
      hasMore: false,
    });
  });

  test.each([
    ['from=2027-01-07T01:33:36Z', [{ id: '3' }, { id: '2' }]],
    ['to=2027-01-07T01:33:36Z', [{ id: '2' }, { id: '1' }]],
    ['beforeId=2', [{ id: '1' }]],
    ['from=2027-01-07T00:00:00Z&beforeId=3', [{ id: '2' }]],
    ['from=2027-01-07T11:00:00Z&to=2027-01-07T00:00:00Z', []],
  ])('filters by %s', async (query, expectedEvents) => {
    const response = await sendRequestAs(controller, 'viewer', 'GET', `/events?${query}`);

    expect(response.body).toMatchObject({ events: expectedEvents, hasMore: false });
  });

  test.each(['from=yesterday', 'to=', 'beforeId=-1', 'type=note'])('refuses %s', async (query) => {
    const response = await sendRequestAs(controller, 'viewer', 'GET', `/events?${query}`);

    expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
  });
});

describe.each([
  { method: 'PUT', path: '/pid/pH', body: PID_SETTINGS, role: 'operator', lowerRole: 'viewer' },
  { method: 'POST', path: '/users', body: NEW_USER, role: 'admin', lowerRole: 'operator' },
  {
    method: 'PUT',
    path: '/users/viewer',
    body: { role: 'admin' },
    role: 'admin',
    lowerRole: 'operator',
  },
  { method: 'DELETE', path: '/users/viewer', role: 'admin', lowerRole: 'operator' },
  { method: 'PUT', path: '/network', body: NETWORK_CONFIG, role: 'admin', lowerRole: 'operator' },
] as const)('the event of $method $path', ({ method, path, body, role, lowerRole }) => {
  beforeEach(async () => {
    controller = new StandInController({ pastEventCount: 0 });
    await sendRequestAs(controller, 'admin', method, path, body);
  });

  test(`is served to the ${role}`, async () => {
    const response = await sendRequestAs(controller, role, 'GET', '/events');

    expect(response.body).toMatchObject({ events: [{ type: 'change' }] });
  });

  test(`is not served to the ${lowerRole}`, async () => {
    const response = await sendRequestAs(controller, lowerRole, 'GET', '/events');

    expect(response.body).toEqual({ events: [], hasMore: false });
  });
});

describe('POST /events', () => {
  test('answers with the note', async () => {
    const response = await sendRequestAs(controller, 'admin', 'POST', '/events', {
      text: 'Induced',
    });

    expect(response.body).toEqual({
      id: '4',
      createdAt: '2027-01-07T12:00:00.000Z',
      userName: 'admin',
      type: 'note',
      parameterKey: null,
      text: 'Induced',
    });
  });

  test('adds the note to the log', async () => {
    await sendRequestAs(controller, 'operator', 'POST', '/events', { text: 'Induced' });

    const [newestEvent] = await fetchEvents(controller);
    expect(newestEvent?.text).toBe('Induced');
  });

  test('accepts 500 code points', async () => {
    const text = '🧪'.repeat(500);

    const response = await sendRequestAs(controller, 'operator', 'POST', '/events', { text });

    expect(response.status).toBe(201);
  });

  test.each([
    { problem: 'no text', body: {} },
    { problem: 'an empty text', body: { text: '' } },
    { problem: 'only whitespace', body: { text: ' \n' } },
    { problem: '501 characters', body: { text: 'x'.repeat(501) } },
  ])('refuses a note with $problem', async ({ body }) => {
    const response = await sendRequestAs(controller, 'operator', 'POST', '/events', body);

    expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_REQUEST' } });
  });
});
