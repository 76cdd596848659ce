import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** Asks before going back discards what the user typed. A screen has at most one. */
export function UnsavedEditsGuard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  const closeSheet = (): void => setBlockedAction(null);
  const discardEdits = (): void => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };
  return (
    <Sheet title="Discard your edits?" onClose={closeSheet}>
      <Text>What you entered has not been sent to the controller.</Text>
      <Button label="Keep editing" onPress={closeSheet} />
      <Button variant="destructive" label="Discard" onPress={discardEdits} />
    </Sheet>
  );
}
