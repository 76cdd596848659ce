import { observer } from 'mobx-react-lite';

import type { RunDetail } from '../../domain/run/runRecord';
import { describeCalibrations, describeRun } from '../../domain/run/runSummary';
import { DescriptionList } from '../../ui/DescriptionList';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { ExtentList } from '../shared/runs/ExtentList';
import { useSessionStores } from '../shared/storeContexts';

export const RunSummary = observer(function RunSummary({ run }: { run: RunDetail }) {
  const { controllerClock, parameterStore } = useSessionStores();
  const { descriptors } = parameterStore;
  const calibrations = describeCalibrations(run, descriptors);

  return (
    <>
      <DescriptionList description={describeRun(run, descriptors, controllerClock.timeMs)} />
      <ExtentList
        fromMs={Date.parse(run.startedAt)}
        toMs={run.endedAt === null ? undefined : Date.parse(run.endedAt)}
      />
      <SectionTitle title="Calibrations used" />
      <List>
        {calibrations.length === 0 && <ListRow title="None" />}
        {calibrations.map(([label, detail], index) => (
          <ListRow key={index} title={label} detail={detail} />
        ))}
      </List>
    </>
  );
});
