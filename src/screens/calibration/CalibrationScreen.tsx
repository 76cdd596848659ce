import { observer } from 'mobx-react-lite';

import { PROBE_KEYS } from '../../domain/calibration/calibration';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { SessionScreen } from '../shared/layout/SessionScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';
import { ProbeCard } from './ProbeCard';

export const CalibrationScreen = observer(function CalibrationScreen() {
  const { calibrationStore, parameterStore } = useSessionStores();
  const restriction = useWriteRestriction('calibrate');
  return (
    <SessionScreen>
      <RestrictionNote restriction={restriction} />
      {PROBE_KEYS.filter((key) => !parameterStore.isAbsent(key)).map((probeKey) => (
        <ResourceView key={probeKey} resource={calibrationStore.probes.getResource(probeKey)}>
          {(probe) => (
            <ProbeCard probeKey={probeKey} probe={probe} isDisabled={restriction !== null} />
          )}
        </ResourceView>
      ))}
    </SessionScreen>
  );
});
