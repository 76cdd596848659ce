import { type ReactNode, useState } from 'react';

import {
  CULTURE_RANGES,
  type CultureDraft,
  parseCultureDraft,
} from '../../domain/feed/feedCurveForm';
import { roundNumber } from '../../domain/quantity';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { FieldPair } from '../../ui/FieldPair';
import { NumberField } from '../../ui/NumberField';
import type { TextFieldProps } from '../../ui/TextField';
import { useForm } from '../shared/forms/useForm';
import { useSessionStores } from '../shared/storeContexts';

interface StartRateCalculatorProps {
  growthRateText: string;
  onCalculate: (startRateText: string) => void;
}

/** Calculates an exponential feed's start rate. The defaults are those of E. coli on glucose. */
export function StartRateCalculator({
  growthRateText,
  onCalculate,
}: StartRateCalculatorProps): ReactNode {
  const { forecastStore } = useSessionStores();
  const [isOpen, setIsOpen] = useState(false);
  const [volumeMl] = useState(() => forecastStore.fillPlan?.volumeMl.toFixed(0) ?? '');
  const form = useForm(
    { od600: '', volumeMl, feedConcentration: '500', biomassPerOd: '0.4', biomassYield: '0.5' },
    (draft) => parseCultureDraft(draft, growthRateText),
  );
  const bindField = (name: keyof CultureDraft): Partial<TextFieldProps> => ({
    unit: CULTURE_RANGES[name].unit,
    ...form.bindTextField(name),
  });

  function calculateRate(): void {
    form.submitForm();
    if (form.value !== null) {
      onCalculate(String(roundNumber(form.value, 2)));
      setIsOpen(false);
    }
  }

  if (!isOpen) {
    return (
      <Button
        variant="secondary"
        label="Calculate it from the culture"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Card>
      <FieldPair>
        <NumberField label="OD600 now" {...bindField('od600')} />
        <NumberField label="Culture volume" {...bindField('volumeMl')} />
      </FieldPair>
      <NumberField label="Substrate in the feed" {...bindField('feedConcentration')} />
      <FieldPair>
        <NumberField label="Biomass per OD" hint="0.4 for E. coli" {...bindField('biomassPerOd')} />
        <NumberField label="Yield" hint="0.5 on glucose" {...bindField('biomassYield')} />
      </FieldPair>
      {form.errors.growthRate !== undefined && (
        <ErrorBanner message={{ title: 'Enter the growth rate above first.' }} />
      )}
      <Button label="Calculate" onPress={calculateRate} />
    </Card>
  );
}
