import { StandInController } from '../StandInController';
import { fetchBody, fetchParameter, sendRequestAs } from '../testClient';

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function writeVessel(currentVesselId: string, stopLoops: boolean) {
  return sendRequestAs(controller, 'admin', 'PUT', '/vessel', { currentVesselId, stopLoops });
}

test('a change is refused while a control loop is on', async () => {
  const response = await writeVessel('microbial-5l', false);

  expect(response).toMatchObject({ status: 409, body: { code: 'LOOPS_RUNNING' } });
});

describe('a change with stopLoops', () => {
  beforeEach(() => writeVessel('microbial-5l', true));

  test('switches every control loop off', async () => {
    const parameters = await fetchBody(controller, '/parameters');

    expect(parameters).toMatchObject(Array(9).fill({ mode: 'off' }));
  });

  test("applies the vessel's defaults", async () => {
    expect(await fetchParameter(controller, 'gasFlow')).toMatchObject({ max: 7.5, setpoint: 5 });
  });

  test("applies the vessel's alarm limits, and disables those that it lacks", async () => {
    expect(await fetchBody(controller, '/alarm-limits')).toContainEqual({
      parameterKey: 'gasFlow',
      low: 2.5,
      high: 7.5,
      lowEnabled: true,
      highEnabled: false,
      overshootBand: 0,
    });
  });
});
