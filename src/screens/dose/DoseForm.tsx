import { observer } from 'mobx-react-lite';

import { formatLastDose, getDoseRange, getDoseRestriction, planDose } from '../../domain/feed/dose';
import { getDoseWarning } from '../../domain/feed/feedWarnings';
import { combineFields } from '../../domain/input/formResult';
import { parseQuantity } from '../../domain/input/numberInput';
import type { Pump } from '../../domain/parameters/parameter';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { formatQuantity, formatRange } from '../../domain/quantity';
import { SECOND_MS } from '../../domain/time';
import { formatExactDuration } from '../../domain/timeFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChangeList } from '../../ui/ChangeList';
import { NumberField } from '../../ui/NumberField';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Text } from '../../ui/Text';
import { UnsavedEditsGuard } from '../shared/forms/UnsavedEditsGuard';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useIsReadOnly, useWriteRestriction } from '../shared/writes/useWriteRestriction';

export const DoseForm = observer(function DoseForm({ pump }: { pump: Pump }) {
  const { calibrationStore, controllerClock, feedStore, forecastStore, vesselStore } =
    useSessionStores();
  const controllerTimeMs = controllerClock.timeMs;
  const isReadOnly = useIsReadOnly('changeFeed');
  const restriction =
    useWriteRestriction('changeFeed') ?? getDoseRestriction(pump, controllerTimeMs);
  const range = getDoseRange(pump);
  const form = useForm({ volume: '' }, ({ volume }) =>
    combineFields({ volume: parseQuantity(volume, range) }),
  );

  const lastDoseText = formatLastDose(pump, controllerTimeMs);
  const probe = calibrationStore.probes.getResource(pump.key);
  const dose = form.submittedValue && planDose(form.submittedValue.volume, pump);
  return (
    <Card>
      <Text>{lastDoseText}</Text>
      <NumberField
        label="Volume"
        unit={range.unit}
        hint={formatRange(range)}
        isDisabled={isReadOnly}
        accessory={
          <Button label="Dose" isDisabled={restriction !== null} onPress={form.submitForm} />
        }
        {...form.bindTextField('volume')}
      />
      <RestrictionNote restriction={restriction} />
      <UnsavedEditsGuard hasUnsavedEdits={form.hasEdits} />
      {dose && (
        <ConfirmationSheet
          title={`Dose ${formatQuantity(dose.volumeMl, range)} of ${PARAMETER_TRAITS[pump.key].noun}?`}
          resource={probe}
          warningResources={[vesselStore.selection]}
          warnings={[
            forecastStore.getOverfillWarning({ pump, steps: [] }, dose.volumeMl) ??
              getDoseWarning(dose.volumeMl, vesselStore.currentVessel),
          ]}
          // The controller would count the dose as a calibration run.
          restriction={
            probe.value?.calibratingUserName
              ? 'Available once this pump’s calibration has ended.'
              : null
          }
          operation={feedStore.createDoseOperation(
            pump,
            dose.durationSec,
            formatQuantity(dose.volumeMl, range),
          )}
          onApplied={form.resetForm}
          onClose={form.cancelSubmit}
        >
          <ChangeList
            changes={[
              {
                label: 'Total volume dosed',
                oldValue: formatQuantity(pump.totalVolumeMl, range),
                newValue: formatQuantity(pump.totalVolumeMl + dose.volumeMl, range),
              },
            ]}
          />
          <Text>
            The pump runs at full speed for {formatExactDuration(dose.durationSec * SECOND_MS)}.
            {pump.isCalibrated === false &&
              ' It was never calibrated, so the volume is an estimate.'}
          </Text>
          <Text color="secondaryText">{lastDoseText}</Text>
        </ConfirmationSheet>
      )}
    </Card>
  );
});
