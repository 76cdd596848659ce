import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { PagedListScreen } from '../shared/layout/PagedListScreen';
import { useIsScreenLive } from '../shared/loading/useIsScreenLive';
import { useSessionStores } from '../shared/storeContexts';
import { ActiveRunCard } from './ActiveRunCard';
import { EventRow } from './EventRow';
import { NoteForm } from './NoteForm';
import { RunPreparation } from './RunPreparation';

export const RunScreen = observer(function RunScreen() {
  const { controllerClock, eventLogStore, runStore } = useSessionStores();
  const isScreenLive = useIsScreenLive();
  const { refreshIndex } = controllerClock;
  const { isRunInProgress } = runStore;
  useEffect(() => {
    if (isScreenLive) {
      void eventLogStore.loadNewEvents();
    }
  }, [eventLogStore, refreshIndex, isRunInProgress, isScreenLive]);

  const { events, pages } = eventLogStore;
  return (
    <PagedListScreen
      pages={pages}
      header={
        <>
          {runStore.run && (isRunInProgress ? <ActiveRunCard /> : <RunPreparation />)}
          <SectionTitle title="Event log" />
          <NoteForm />
          {events.length === 0 && !pages.hasMore && (
            <Text color="secondaryText">Every change and note will be listed here.</Text>
          )}
        </>
      }
      rows={events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    />
  );
});
