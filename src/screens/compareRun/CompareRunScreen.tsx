import { observer } from 'mobx-react-lite';

import { Text } from '../../ui/Text';
import type { SessionScreenProps } from '../routes';
import { RunListScreen } from '../shared/runs/RunListScreen';
import { useSessionStores } from '../shared/storeContexts';

export const CompareRunScreen = observer(function CompareRunScreen({
  navigation,
}: SessionScreenProps<'CompareRun'>) {
  const { chartOptionsStore, runStore } = useSessionStores();
  const chartedRunId = runStore.run?.id;
  return (
    <RunListScreen
      header={
        <Text color="secondaryText">
          The run that you choose is drawn in grey, aligned at its start.
        </Text>
      }
      getRestriction={({ id }) => (id === chartedRunId ? 'Already on the chart' : null)}
      onSelect={(comparedRun) => {
        chartOptionsStore.updateOptions({ comparedRun });
        navigation.goBack();
      }}
    />
  );
});
