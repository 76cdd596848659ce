import { observer } from 'mobx-react-lite';

import { ListScreen } from '../shared/layout/ListScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { LogFileRow } from './LogFileRow';
import { LoggerControls } from './LoggerControls';
import { useLogExport } from './useLogExport';

export const LoggerScreen = observer(function LoggerScreen() {
  const { config } = useSessionStores().loggerStore;
  const logExport = useLogExport();
  return (
    <ListScreen
      header={
        <ResourceView resource={config} isVolatile>
          {(value) => <LoggerControls config={value} isExporting={logExport.isRunning} />}
        </ResourceView>
      }
      rows={
        config.value?.files.map((file) => (
          <LogFileRow key={file.name} file={file} logExport={logExport} />
        )) ?? []
      }
    />
  );
});
