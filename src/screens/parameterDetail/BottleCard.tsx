import { observer } from 'mobx-react-lite';

import { getBottleWarning } from '../../domain/feed/feedWarnings';
import { combineFields } from '../../domain/input/formResult';
import { parseQuantity } from '../../domain/input/numberInput';
import type { Pump } from '../../domain/parameters/parameter';
import { formatPumpedVolume, formatVolume } from '../../domain/parameters/parameterFormat';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChangeList } from '../../ui/ChangeList';
import { NumberField } from '../../ui/NumberField';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';
import { useIsReadOnly, useWriteRestriction } from '../shared/writes/useWriteRestriction';

const BOTTLE_RANGE = { min: 0, max: 100_000, decimalCount: 0, unit: 'mL' };
const UNKNOWN_VOLUME_TEXT = 'Not entered';

export const BottleCard = observer(function BottleCard({ pump }: { pump: Pump }) {
  const { forecastStore, setupStore, vesselStore } = useSessionStores();
  const restriction = useWriteRestriction('changeFeed');
  const isReadOnly = useIsReadOnly('changeFeed');
  const form = useForm({ volume: '' }, ({ volume }) =>
    combineFields({ volume: parseQuantity(volume, BOTTLE_RANGE) }),
  );
  const { key, bottleVolumeMl = null } = pump;
  const volumeText =
    bottleVolumeMl === null ? UNKNOWN_VOLUME_TEXT : formatPumpedVolume(bottleVolumeMl, pump);
  const newVolumeMl = form.submittedValue?.volume;

  return (
    <Card>
      <Row>
        <Text>Feed bottle</Text>
        <Text variant="detail" color="secondaryText">
          {[volumeText, forecastStore.formatForecast(key)].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <NumberField
        label="In the bottle now"
        unit={BOTTLE_RANGE.unit}
        placeholder="New value"
        hint="The app warns 12 h before it is empty."
        isDisabled={isReadOnly}
        accessory={
          <Button
            label="Set"
            accessibleName="Set the bottle’s volume"
            isDisabled={restriction !== null}
            onPress={form.submitForm}
          />
        }
        {...form.bindTextField('volume')}
      />
      {newVolumeMl !== undefined && (
        <ConfirmationSheet
          title={`Set the ${PARAMETER_TRAITS[key].noun} bottle?`}
          warningResources={[vesselStore.selection]}
          warnings={[getBottleWarning(newVolumeMl, vesselStore.currentVessel)]}
          operation={setupStore.createOperation(
            { parameters: [{ key, bottleVolumeMl: newVolumeMl }] },
            { setting: `${pump.label} bottle`, valueText: formatVolume(newVolumeMl) },
          )}
          onApplied={form.resetForm}
          onClose={form.cancelSubmit}
        >
          <ChangeList
            changes={[
              { label: 'In the bottle', oldValue: volumeText, newValue: formatVolume(newVolumeMl) },
            ]}
          />
        </ConfirmationSheet>
      )}
    </Card>
  );
});
