import { observer } from 'mobx-react-lite';

import { combineFields } from '../../domain/input/formResult';
import { parseQuantity } from '../../domain/input/numberInput';
import type { Pump } from '../../domain/parameters/parameter';
import { formatQuantity } from '../../domain/quantity';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { NumberField } from '../../ui/NumberField';
import { Text } from '../../ui/Text';
import { ValueChange } from '../../ui/ValueChange';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useWriteRestriction } from '../shared/writes/useWriteRestriction';

const DURATION_RANGE = { min: 1, max: 3600, decimalCount: 0, unit: 's' };

interface PumpRunFormProps {
  pump: Pump;
  initialDurationSec: number;
  wizardRestriction: string | null;
}

export const PumpRunForm = observer(function PumpRunForm({
  pump,
  initialDurationSec,
  wizardRestriction,
}: PumpRunFormProps) {
  const { feedStore } = useSessionStores();
  const restriction = useWriteRestriction('calibrate') ?? wizardRestriction;
  const form = useForm({ duration: String(initialDurationSec) }, ({ duration }) =>
    combineFields({ duration: parseQuantity(duration, DURATION_RANGE) }),
  );
  const durationSec = form.submittedValue?.duration;
  return (
    <Card>
      <NumberField
        label="Run time"
        unit={DURATION_RANGE.unit}
        accessory={
          <Button
            label="Run the pump"
            isDisabled={restriction !== null}
            onPress={form.submitForm}
          />
        }
        {...form.bindTextField('duration')}
      />
      {durationSec !== undefined && (
        <ConfirmationSheet
          title={`Run ${pump.label} for ${formatQuantity(durationSec, DURATION_RANGE)}?`}
          restriction={wizardRestriction}
          operation={feedStore.createDoseOperation(
            pump,
            durationSec,
            formatQuantity(durationSec, DURATION_RANGE),
          )}
          onClose={form.cancelSubmit}
        >
          <ValueChange oldValue="Off" newValue="100 %" />
          <Text>Make sure that the tubing does not lead into the vessel.</Text>
        </ConfirmationSheet>
      )}
    </Card>
  );
});
