import { StandInController } from '../StandInController';
import { fetchBody, sendRequestAs } from '../testClient';

const SAMPLE = {
  drawnAt: '2027-01-07T11:00:00.000Z',
  od600: 0.42,
  dilutionFactor: 10,
  cellDensity: null,
  glucose: 2.5,
  volumeMl: 5,
};
const TIME_IN_EARLIER_RUN = '2026-12-31T00:00:00.000Z';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController({ pastEventCount: 0 });
});

function postSample(sample: object | null, replacesId?: string) {
  return sendRequestAs(controller, 'operator', 'POST', '/events', { sample, replacesId });
}

test('a sample is an event with its values and a text', async () => {
  expect(await postSample(SAMPLE)).toMatchObject({
    status: 201,
    body: {
      type: 'sample',
      sample: SAMPLE,
      replacesId: null,
      text: 'Sample at 17.0 h: OD600 0.42 × 10, glucose 2.5 g/L, 5 mL removed',
    },
  });
});

test.each([
  [{ drawnAt: '2027-01-07T12:01:00.000Z' }, 201],
  [{ drawnAt: '2027-01-07T12:01:00.001Z' }, 400],
  [{ drawnAt: '2027-01-06T17:59:59.999Z' }, 400],
  [{ dilutionFactor: 0.5 }, 400],
  [{ glucose: -1 }, 400],
])('a sample with %j gets %d', async (fields, expectedStatus) => {
  expect(await postSample({ ...SAMPLE, ...fields })).toMatchObject({ status: expectedStatus });
});

test('a sample belongs to the run in which it was drawn', async () => {
  await postSample({ ...SAMPLE, drawnAt: TIME_IN_EARLIER_RUN });

  expect(await fetchBody(controller, '/runs/1')).toMatchObject({ sampleEvents: [{ id: '1' }] });
});

test('a sample changes settingsRevision', async () => {
  const { settingsRevision } = await fetchBody<{ settingsRevision: number }>(controller, '/status');

  await postSample(SAMPLE);

  expect(await fetchBody(controller, '/status')).not.toMatchObject({ settingsRevision });
});

describe('with a sample event', () => {
  beforeEach(() => postSample(SAMPLE));

  test.each([
    ['a correction', 8, { ...SAMPLE, volumeMl: 8 }],
    ['a withdrawal', 0, null],
  ])('after %s, the sampled volume is %d mL', async (_description, sampledVolumeMl, sample) => {
    await postSample(sample, '1');

    expect(await fetchBody(controller, '/status')).toMatchObject({ run: { sampledVolumeMl } });
  });

  test('the run lists a withdrawal before its original', async () => {
    await postSample(null, '1');

    expect(await fetchBody(controller, '/runs/2')).toMatchObject({
      sampleEvents: [
        { sample: null, replacesId: '1', text: 'Sample at 17.0 h withdrawn' },
        { id: '1', sample: SAMPLE },
      ],
    });
  });

  test('a second replacement is refused', async () => {
    await postSample(null, '1');

    expect(await postSample(SAMPLE, '1')).toMatchObject({
      status: 409,
      body: { code: 'ALREADY_REPLACED' },
    });
  });

  test.each([
    ['a correction into another run', { ...SAMPLE, drawnAt: TIME_IN_EARLIER_RUN }, '1'],
    ['a correction of an unknown event', SAMPLE, '2'],
    ['a withdrawal without replacesId', null, undefined],
  ])('%s is invalid', async (_description, sample, replacesId) => {
    expect(await postSample(sample, replacesId)).toMatchObject({ status: 400 });
  });
});
