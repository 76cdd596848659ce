import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import { describeExtents } from '../../../domain/run/runSummary';
import { DescriptionList } from '../../../ui/DescriptionList';
import { SectionTitle } from '../../../ui/SectionTitle';
import { ResourceView } from '../loading/ResourceView';
import { useSessionStores } from '../storeContexts';

/** Each parameter's minimum and maximum. Without `toMs`, the period lasts until now. */
export const ExtentList = observer(function ExtentList({
  fromMs,
  toMs,
}: {
  fromMs: number;
  toMs?: number;
}) {
  const { controllerClock, parameterStore, runRecordStore } = useSessionStores();
  const resource = useMemo(
    () =>
      runRecordStore.createExtents(() => ({
        fromMs,
        toMs: Math.max(fromMs, toMs ?? controllerClock.timeMs),
      })),
    [controllerClock, fromMs, runRecordStore, toMs],
  );
  const { descriptors } = parameterStore;

  return (
    <>
      <SectionTitle title="Minimum and maximum" />
      <ResourceView resource={resource} isVolatile={toMs === undefined}>
        {(extents) => <DescriptionList description={describeExtents(extents, descriptors)} />}
      </ResourceView>
    </>
  );
});
