import { observer } from 'mobx-react-lite';

import { isGrowthKey } from '../../domain/samples/cultureSample';
import type { TrendKey } from '../../domain/trend/trendSelection';
import { List } from '../../ui/List';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSessionStores } from '../shared/storeContexts';

export const ChartOptionList = observer(function ChartOptionList({
  keys,
}: {
  keys: readonly TrendKey[];
}) {
  const { chartOptionsStore } = useSessionStores();
  const { comparedRun, showsRunHours, isGrowthLogarithmic } = chartOptionsStore.options;
  return (
    <List>
      <SwitchRow
        title="Hours since the start"
        detail={comparedRun ? 'Always on while comparing' : undefined}
        isOn={showsRunHours || comparedRun !== null}
        isDisabled={comparedRun !== null}
        onChange={(isOn) => chartOptionsStore.updateOptions({ showsRunHours: isOn })}
      />
      {keys.some(isGrowthKey) && (
        <SwitchRow
          title="Growth on a log scale"
          isOn={isGrowthLogarithmic}
          onChange={(isOn) => chartOptionsStore.updateOptions({ isGrowthLogarithmic: isOn })}
        />
      )}
    </List>
  );
});
