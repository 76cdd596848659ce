import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { combineFields } from '../../domain/input/formResult';
import { parseQuantity } from '../../domain/input/numberInput';
import { formatRange } from '../../domain/quantity';
import {
  describeLogger,
  getLoggerWarning,
  LOG_INTERVAL_RANGE,
  type LoggerConfig,
} from '../../domain/settings/logger';
import { listChanges } from '../../domain/settings/settingChange';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChangeList } from '../../ui/ChangeList';
import { NumberField } from '../../ui/NumberField';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { ExportGuard } from '../shared/ExportGuard';
import { UnsavedEditsGuard } from '../shared/forms/UnsavedEditsGuard';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useIsReadOnly, useWriteRestriction } from '../shared/writes/useWriteRestriction';

export const LoggerControls = observer(function LoggerControls({
  config,
  isExporting,
}: {
  config: LoggerConfig;
  isExporting: boolean;
}) {
  const { loggerStore, runStore } = useSessionStores();
  const isReadOnly = useIsReadOnly('changeLogger');
  const restriction = useWriteRestriction('changeLogger');
  const isDisabled = restriction !== null;
  // The logging state to send with the interval; null keeps the controller's.
  const [newRunning, setNewRunning] = useState<boolean | null>(null);
  const form = useForm({ intervalSec: String(config.intervalSec) }, ({ intervalSec }) =>
    combineFields({ intervalSec: parseQuantity(intervalSec, LOG_INTERVAL_RANGE) }),
  );

  const newConfig = form.submittedValue && {
    ...config,
    ...form.submittedValue,
    running: newRunning ?? config.running,
  };

  function submitChange(running: boolean | null): void {
    setNewRunning(running);
    form.submitForm();
  }

  return (
    <>
      <Card>
        <Row>
          <Text variant="heading">{config.running ? 'Logging' : 'Not logging'}</Text>
          <Button
            variant="secondary"
            label={config.running ? 'Stop logging' : 'Start logging'}
            isDisabled={isDisabled}
            onPress={() => submitChange(!config.running)}
          />
        </Row>
        <NumberField
          label="Interval"
          unit={LOG_INTERVAL_RANGE.unit}
          hint={`${formatRange(LOG_INTERVAL_RANGE)}. TREND records with or without the logger.`}
          isDisabled={isReadOnly}
          accessory={
            <Button label="Apply" isDisabled={isDisabled} onPress={() => submitChange(null)} />
          }
          {...form.bindTextField('intervalSec')}
        />
        <RestrictionNote restriction={restriction} />
      </Card>
      <SectionTitle title="Files" />
      <Text variant="caption" color="secondaryText">
        Times in these files are in UTC. For local time, units, samples and notes, export a run’s
        table from the Run screen.
      </Text>
      {config.files.length === 0 && (
        <Text color="secondaryText">No files yet. Starting the logger or a run creates one.</Text>
      )}
      {isExporting ? <ExportGuard /> : <UnsavedEditsGuard hasUnsavedEdits={form.hasEdits} />}
      {newConfig && (
        <ConfirmationSheet
          title="Change the data logger?"
          resource={loggerStore.config}
          warnings={[runStore.isRunInProgress ? getLoggerWarning(config, newConfig) : null]}
          operation={loggerStore.createChangeOperation(config, newConfig)}
          onApplied={form.resetForm}
          onClose={form.cancelSubmit}
        >
          <ChangeList changes={listChanges(describeLogger(config), describeLogger(newConfig))} />
        </ConfirmationSheet>
      )}
    </>
  );
});
