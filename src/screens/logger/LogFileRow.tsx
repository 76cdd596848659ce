import { observer } from 'mobx-react-lite';

import { CONNECTION_RESTRICTIONS } from '../../domain/connection/writeRestriction';
import { formatFileSize } from '../../domain/settings/logFile';
import type { LogFile } from '../../domain/settings/logger';
import { formatDateTime } from '../../domain/timeFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { ProgressBar } from '../../ui/ProgressBar';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { useSessionStores } from '../shared/storeContexts';
import type { Export } from '../shared/useExport';

export const LogFileRow = observer(function LogFileRow({
  file,
  logExport,
}: {
  file: LogFile;
  logExport: Export<string>;
}) {
  const { connectionStore, controllerClock } = useSessionStores();
  const isSelected = logExport.subject === file.name;
  const restriction = logExport.isRunning
    ? 'Available after the current export.'
    : CONNECTION_RESTRICTIONS[connectionStore.status];
  return (
    <Card>
      <Column>
        <Text variant="label">{file.name}</Text>
        <Text variant="caption" color="secondaryText">
          {formatFileSize(file.sizeBytes)} · Started:{' '}
          {formatDateTime(Date.parse(file.startedAt), controllerClock.startOfTodayMs)}
        </Text>
      </Column>
      {isSelected && logExport.failure && <ErrorBanner message={logExport.failure} />}
      {isSelected && logExport.isRunning ? (
        <>
          <ProgressBar
            percent={(100 * logExport.progress) / Math.max(1, file.sizeBytes)}
            color="accent"
          />
          <Text variant="detail">{formatFileSize(logExport.progress)} downloaded</Text>
          <Button variant="secondary" label="Cancel" onPress={logExport.cancelExport} />
        </>
      ) : (
        <>
          <Button
            variant="secondary"
            label="Export"
            accessibleName={`Export ${file.name}`}
            isDisabled={restriction !== null}
            onPress={() => logExport.startExport(file.name)}
          />
          <RestrictionNote restriction={restriction} />
        </>
      )}
    </Card>
  );
});
