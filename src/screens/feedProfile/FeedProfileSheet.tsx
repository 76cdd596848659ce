import { observer } from 'mobx-react-lite';

import { calculateDailyVolumeMl, type FeedStep } from '../../domain/feed/feedProfile';
import {
  compareProfiles,
  formatProfileForecast,
  listStepChanges,
} from '../../domain/feed/feedProfileFormat';
import { getFeedVolumeWarning } from '../../domain/parameters/changeWarnings';
import type { Pump } from '../../domain/parameters/parameter';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { ChangeList } from '../../ui/ChangeList';
import { Text } from '../../ui/Text';
import { useSessionStores } from '../shared/storeContexts';
import { ConfirmationSheet } from '../shared/writes/ConfirmationSheet';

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
  const { feedStore, vesselStore } = useSessionStores();
  const stepChanges = listStepChanges(oldSteps, newSteps);
  return (
    <ConfirmationSheet
      title={`Change ${PARAMETER_TRAITS[pump.key].noun} feed profile?`}
      resource={feedStore.profiles.getResource(pump.key)}
      warningResources={[vesselStore.selection]}
      warnings={[
        getFeedVolumeWarning(calculateDailyVolumeMl(newSteps, pump), vesselStore.currentVessel),
      ]}
      operation={feedStore.createProfileOperation(pump, newSteps)}
      onApplied={onSaved}
      onClose={onClose}
    >
      <ChangeList
        changes={
          stepChanges.length <= MAX_LISTED_STEP_COUNT
            ? stepChanges
            : compareProfiles(oldSteps, newSteps, pump)
        }
      />
      <Text>{formatProfileForecast(newSteps, pump)}</Text>
      <Text color="secondaryText">
        {pump.mode === 'profile'
          ? 'The pump follows the new steps at once.'
          : 'The profile runs only while the mode is Profile.'}
      </Text>
    </ConfirmationSheet>
  );
});
