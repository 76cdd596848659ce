import { observer } from 'mobx-react-lite';

import { getEntryKey } from '../../domain/connection/controllerList';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useAppStores } from '../shared/storeContexts';
import { SavedControllerCard } from './SavedControllerCard';

export const SavedControllers = observer(function SavedControllers() {
  const { controllers } = useAppStores().savedControllerStore;
  return (
    <>
      <SectionTitle title="Saved controllers" />
      {controllers.length === 0 && (
        <Text color="secondaryText">None. Signing in to a controller saves it.</Text>
      )}
      {controllers.map((controller) => (
        <SavedControllerCard key={getEntryKey(controller)} controller={controller} />
      ))}
    </>
  );
});
