import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  stayLabel: string;
  /** Describes what leaving means. A function can offer another way to leave. */
  children: ReactNode | ((leaveScreen: () => void) => ReactNode);
}

/** Asks before going back discards the user's work. A screen has at most one. */
export function LeaveGuard({ isActive, title, stayLabel, children }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  const closeSheet = (): void => setBlockedAction(null);
  const leaveScreen = (): void => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };
  return (
    <Sheet title={title} onClose={closeSheet}>
      {typeof children === 'function' ? children(leaveScreen) : children}
      <Button label={stayLabel} onPress={closeSheet} />
      <Button variant="destructive" label="Discard" onPress={leaveScreen} />
    </Sheet>
  );
}
