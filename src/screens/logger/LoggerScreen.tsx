import { observer } from 'mobx-react-lite';

import { ListScreen } from '../shared/layout/ListScreen';
import { ResourceView } from '../shared/loading/ResourceView';
import { useSessionStores } from '../shared/storeContexts';
import { useExport } from '../shared/useExport';
import { LogFileRow } from './LogFileRow';
import { LoggerControls } from './LoggerControls';

export const LoggerScreen = observer(function LoggerScreen() {
  const { loggerStore } = useSessionStores();
  const { config } = loggerStore;
  const logExport = useExport<string>((fileName, options) =>
    loggerStore.exportFile(fileName, options),
  );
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
