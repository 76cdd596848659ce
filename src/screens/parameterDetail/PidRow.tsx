import { observer } from 'mobx-react-lite';

import type { ParameterKey } from '../../domain/parameters/parameter';
import { summarizePid } from '../../domain/parameters/pidForm';
import { ListRow } from '../../ui/ListRow';
import { useSessionNavigation } from '../routes';
import { useReloadWhenLive } from '../shared/loading/useReloadWhenLive';
import { useSessionStores } from '../shared/storeContexts';

export const PidRow = observer(function PidRow({ parameterKey }: { parameterKey: ParameterKey }) {
  const navigation = useSessionNavigation();
  const settings = useSessionStores().pidStore.settings.getResource(parameterKey);
  useReloadWhenLive(settings);
  return (
    <ListRow
      title="PID"
      value={settings.value ? summarizePid(settings.value) : undefined}
      onPress={() => navigation.navigate('Pid', { parameterKey })}
    />
  );
});
