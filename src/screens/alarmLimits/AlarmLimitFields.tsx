import type { ReactNode } from 'react';

import type { AlarmLimit } from '../../domain/alarms/alarmLimit';
import type { AlarmLimitDraft } from '../../domain/alarms/alarmLimitForm';
import type { Parameter } from '../../domain/parameters/parameter';
import { isContactSensor } from '../../domain/parameters/parameterTraits';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { NumberField } from '../../ui/NumberField';
import { SwitchRow } from '../../ui/SwitchRow';
import type { Form } from '../shared/forms/useForm';

interface AlarmLimitFieldsProps {
  parameter: Parameter;
  form: Form<AlarmLimitDraft, AlarmLimit>;
  isDisabled: boolean;
}

export function AlarmLimitFields({
  parameter,
  form,
  isDisabled,
}: AlarmLimitFieldsProps): ReactNode {
  const hasNumericLimits = !isContactSensor(parameter.key);
  const fieldProps = { unit: parameter.unit, isDisabled };
  return (
    <>
      <List>
        {hasNumericLimits && (
          <SwitchRow
            title="Low alarm"
            detail="When the value falls below the low limit"
            isOn={form.draft.lowEnabled}
            isDisabled={isDisabled}
            onChange={(lowEnabled) => form.editDraft({ lowEnabled })}
          />
        )}
        <SwitchRow
          title="High alarm"
          detail={
            hasNumericLimits
              ? 'When the value rises above the high limit'
              : 'When the sensor has contact for 60 s'
          }
          isOn={form.draft.highEnabled}
          isDisabled={isDisabled}
          onChange={(highEnabled) => form.editDraft({ highEnabled })}
        />
      </List>
      {hasNumericLimits && (
        <Card>
          <NumberField
            label="Low limit"
            hint={form.draft.lowEnabled ? undefined : 'Not used while the low alarm is off'}
            {...fieldProps}
            {...form.bindTextField('low')}
          />
          <NumberField
            label="High limit"
            hint={form.draft.highEnabled ? undefined : 'Not used while the high alarm is off'}
            {...fieldProps}
            {...form.bindTextField('high')}
          />
          <NumberField
            label="Overshoot band"
            hint="Warns when the value stays further than this from the setpoint for 60 s in Auto. 0 switches the warning off."
            {...fieldProps}
            {...form.bindTextField('overshootBand')}
          />
        </Card>
      )}
    </>
  );
}
