import { observer } from 'mobx-react-lite';

import { type FeedStep, rewindIdleProfile } from '../../../domain/feed/feedProfile';
import {
  compareProfiles,
  formatProfileForecast,
  listStepChanges,
} from '../../../domain/feed/feedProfileFormat';
import { listProfileWarnings } from '../../../domain/feed/feedWarnings';
import type { Pump } from '../../../domain/parameters/parameter';
import { PARAMETER_TRAITS } from '../../../domain/parameters/parameterTraits';
import { ChangeList } from '../../../ui/ChangeList';
import { Text } from '../../../ui/Text';
import { useSessionStores } from '../storeContexts';
import { ConfirmationSheet } from './ConfirmationSheet';

/** More changed steps than this are summarised instead of listed. */
const MAX_LISTED_STEP_COUNT = 4;

interface FeedProfileSheetProps {
  pump: Pump;
  oldSteps: FeedStep[];
  newSteps: FeedStep[];
  onSaved: () => void;
  onClose: () => void;
}

export const FeedProfileSheet = observer(function FeedProfileSheet({
  pump,
  oldSteps,
  newSteps,
  onSaved,
  onClose,
}: FeedProfileSheetProps) {
  const { feedStore, forecastStore, vesselStore } = useSessionStores();
  const plannedPump = rewindIdleProfile(pump);
  const stepChanges = listStepChanges(oldSteps, newSteps);
  return (
    <ConfirmationSheet
      title={`Change ${PARAMETER_TRAITS[pump.key].noun} feed profile?`}
      resource={feedStore.profiles.getResource(pump.key)}
      warningResources={[vesselStore.selection]}
      warnings={[
        forecastStore.getOverfillWarning({
          pump: { ...plannedPump, mode: 'profile' },
          steps: newSteps,
        }),
        ...listProfileWarnings(pump, oldSteps, newSteps),
      ]}
      operation={feedStore.createProfileOperation(pump, newSteps)}
      onApplied={onSaved}
      onClose={onClose}
    >
      <ChangeList
        changes={
          stepChanges.length <= MAX_LISTED_STEP_COUNT
            ? stepChanges
            : compareProfiles(oldSteps, newSteps, plannedPump)
        }
      />
      <Text>{formatProfileForecast(newSteps, plannedPump)}</Text>
      <Text color="secondaryText">
        {pump.mode === 'profile'
          ? 'The pump follows the new steps at once.'
          : 'The profile runs only while the mode is Profile.'}
      </Text>
    </ConfirmationSheet>
  );
});
