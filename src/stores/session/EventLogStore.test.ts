import { recordEvent } from '../../../dev/controller/records/events';
import { StandInController } from '../../../dev/controller/StandInController';
import { createSignedInStores } from '../../../test/createSignedInStores';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { EventLogStore } from './EventLogStore';

test('reloads without a gap after more than a page of new events', async () => {
  const controller = new StandInController({ pastEventCount: 5 });
  const { authenticationStore } = await createSignedInStores(
    createTestEnvironment(controller),
    'viewer',
  );
  const eventLogStore = new EventLogStore(authenticationStore.monitoringStores!.client, {});
  await eventLogStore.pages.loadNextPage();
  for (let index = 0; index < 150; index += 1) {
    recordEvent(controller.state, 'admin', 'Sample taken', { type: 'note' });
  }

  await eventLogStore.loadNewEvents();
  await eventLogStore.pages.loadNextPage();
  await eventLogStore.pages.loadNextPage();

  expect(eventLogStore.events).toHaveLength(155);
});
