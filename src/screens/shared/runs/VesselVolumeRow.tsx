import { observer } from 'mobx-react-lite';

import type { FillPlan } from '../../../domain/feed/forecast';
import { formatVolume } from '../../../domain/parameters/parameterFormat';
import { ListRow } from '../../../ui/ListRow';
import { useSessionStores } from '../storeContexts';

export const VesselVolumeRow = observer(function VesselVolumeRow({
  fillPlan,
}: {
  fillPlan: FillPlan;
}) {
  const { forecastStore } = useSessionStores();
  const lines = [
    forecastStore.formatForecast('vessel'),
    'Base, antifoam, harvest and evaporation are not measured.',
  ];
  return (
    <ListRow
      title="Volume"
      value={`About ${formatVolume(fillPlan.volumeMl)} of ${formatVolume(fillPlan.capacityMl)}`}
      detail={lines.filter(Boolean).join('\n')}
    />
  );
});
