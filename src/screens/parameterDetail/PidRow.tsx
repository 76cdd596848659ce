import { observer } from 'mobx-react-lite';

import type { ParameterKey } from '../../domain/parameter';
import { summarizePid } from '../../domain/pidForm';
import { ListRow } from '../../ui/ListRow';
import { useSessionNavigation } from '../routes';
import { useSessionStores } from '../shared/storeContexts';
import { useReloadWhenLive } from '../shared/useReloadWhenLive';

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
