import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';

import { CONNECTION_RESTRICTIONS } from '../../domain/connection/writeRestriction';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { ProgressBar } from '../../ui/ProgressBar';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { useSessionStores } from '../shared/storeContexts';
import type { Export } from '../shared/useExport';

export type ExportFormat = 'report' | 'table';

export const RunExportCard = observer(function RunExportCard({
  runExport,
}: {
  runExport: Export<ExportFormat>;
}) {
  const restriction = CONNECTION_RESTRICTIONS[useSessionStores().connectionStore.status];
  const { subject, progress, isRunning, failure, startExport, cancelExport } = runExport;

  if (isRunning) {
    return (
      <Card>
        <Text variant="detail">
          Preparing the {subject}: {Math.round(progress)} %
        </Text>
        <ProgressBar percent={progress} color="accent" />
        <Button variant="secondary" label="Cancel" onPress={cancelExport} />
      </Card>
    );
  }
  return (
    <>
      {failure && <ErrorBanner message={failure} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Report (PDF)"
          icon={Share}
          isDisabled={restriction !== null}
          onPress={() => startExport('report')}
        />
        <Button
          variant="secondary"
          label="Table (CSV)"
          icon={Share}
          isDisabled={restriction !== null}
          onPress={() => startExport('table')}
        />
      </ButtonRow>
      <RestrictionNote restriction={restriction} />
    </>
  );
});
