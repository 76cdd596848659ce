import { observer } from 'mobx-react-lite';

import { getRunHours } from '../../../domain/run/runRecord';
import { SectionTitle } from '../../../ui/SectionTitle';
import { TimelineRow } from '../../shared/runs/TimelineRow';
import { useTimeline } from '../../shared/runs/useTimeline';
import { useSessionStores } from '../../shared/storeContexts';

const MAX_ROW_COUNT = 3;

export const LatestEvents = observer(function LatestEvents() {
  const { run } = useSessionStores().runStore;
  const entries = useTimeline({}).listEntries(undefined).slice(0, MAX_ROW_COUNT);
  return (
    entries.length > 0 && (
      <>
        <SectionTitle title="Latest events" />
        {entries.map((entry) => (
          <TimelineRow key={entry.id} {...entry} runHours={getRunHours(entry.timeMs, run)} />
        ))}
      </>
    )
  );
});
