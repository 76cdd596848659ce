import { StandInController } from '../StandInController';
import { sendRequest } from '../testClient';

test('describes the controller without a token', async () => {
  const controller = new StandInController();

  const response = await sendRequest(controller, 'GET', '/info');

  expect(response).toEqual({
    status: 200,
    body: {
      id: 'stand-in-reactor-2',
      name: 'Reactor-2',
      firmwareVersion: '2.1',
      advancedLicensed: true,
      userNames: ['admin', 'operator', 'viewer'],
    },
  });
});

test('reports the id and name of the constructor options', async () => {
  const controller = new StandInController({ id: 'other-id', name: 'Reactor-5' });

  const response = await sendRequest(controller, 'GET', '/info');

  expect(response.body).toMatchObject({ id: 'other-id', name: 'Reactor-5' });
});

test('reports a missing licence', async () => {
  const controller = new StandInController();
  controller.setLicensed(false);

  const response = await sendRequest(controller, 'GET', '/info');

  expect(response.body).toMatchObject({ advancedLicensed: false });
});
