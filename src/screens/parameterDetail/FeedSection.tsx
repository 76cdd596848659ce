import { observer } from 'mobx-react-lite';

import { formatLastDose } from '../../domain/feed/dose';
import { calculateFlowMlPerHour } from '../../domain/feed/feedProfile';
import { formatProfileProgress, formatStepCount } from '../../domain/feed/feedProfileFormat';
import type { Pump } from '../../domain/parameters/parameter';
import { formatFlow, formatPumpedVolume } from '../../domain/parameters/parameterFormat';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { useSessionNavigation } from '../routes';
import { DoseProgress } from '../shared/DoseProgress';
import { useReloadWhenLive } from '../shared/loading/useReloadWhenLive';
import { useSessionStores } from '../shared/storeContexts';
import { BottleCard } from './BottleCard';

export const FeedSection = observer(function FeedSection({ pump }: { pump: Pump }) {
  const navigation = useSessionNavigation();
  const { controllerClock, feedStore } = useSessionStores();
  const profile = feedStore.profiles.getResource(pump.key);
  useReloadWhenLive(profile);
  const steps = profile.value?.steps;
  const routeParams = { parameterKey: pump.key };
  return (
    <>
      <SectionTitle title="Feed" />
      <DoseProgress pump={pump} />
      <List>
        <ListRow
          title="Flow"
          value={formatFlow(calculateFlowMlPerHour(pump.output, pump.maxFlowMlPerHour))}
        />
        <ListRow
          title="Total volume dosed"
          value={formatPumpedVolume(pump.totalVolumeMl, pump)}
          detail={
            pump.isCalibrated === false
              ? 'This pump was never calibrated, so volumes are estimates.'
              : undefined
          }
        />
        <ListRow
          title="Dose"
          detail={formatLastDose(pump, controllerClock.timeMs)}
          onPress={() => navigation.navigate('Dose', routeParams)}
        />
        <ListRow
          title="Feed profile"
          value={steps && formatStepCount(steps.length)}
          detail={steps && pump.mode === 'profile' ? formatProfileProgress(steps, pump) : undefined}
          onPress={() => navigation.navigate('FeedProfile', routeParams)}
        />
      </List>
      <BottleCard pump={pump} />
    </>
  );
});
