import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/Button';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { List } from '../../ui/List';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { useSessionNavigation } from '../routes';

const CONSEQUENCES = {
  pH: {
    title: 'This can contaminate the culture',
    detail:
      'A run is in progress, and this calibration takes the probe out of the vessel. To remove drift during a run, correct pH against a sample.',
  },
  DO: {
    title: 'This can kill the culture',
    detail:
      'A run is in progress, and this calibration sparges the vessel with nitrogen, which removes all oxygen. Calibrate DO before you inoculate.',
  },
};

/** Precedes a calibration that harms a running culture. */
export function RunWarning({
  probeKey,
  onContinue,
}: {
  probeKey: keyof typeof CONSEQUENCES;
  onContinue: () => void;
}): ReactNode {
  const navigation = useSessionNavigation();
  const [isAccepted, setIsAccepted] = useState(false);

  return (
    <>
      <ErrorBanner message={CONSEQUENCES[probeKey]} />
      {probeKey === 'pH' ? (
        <Button label="Correct pH instead" onPress={() => navigation.replace('PhCorrection')} />
      ) : (
        <Button label="Do not calibrate" onPress={() => navigation.goBack()} />
      )}
      <List>
        <CheckboxRow
          title="I accept losing this culture"
          isChecked={isAccepted}
          restriction={null}
          onToggle={() => setIsAccepted(!isAccepted)}
        />
      </List>
      <Button
        variant="destructive"
        label="Calibrate anyway"
        isDisabled={!isAccepted}
        onPress={onContinue}
      />
      <RestrictionNote restriction={isAccepted ? null : 'Available once you accept the risk.'} />
    </>
  );
}
