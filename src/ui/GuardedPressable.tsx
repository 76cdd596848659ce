import { type ReactNode, use } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { PressGuardContext } from './PressGuard';

interface GuardedPressableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** Exempts a control that must respond the moment it appears. */
  isUrgent?: boolean;
}

/** The base of every control. It ignores a press while the `PressGuard` blocks. */
export function GuardedPressable({
  onPress,
  isUrgent = false,
  ...props
}: GuardedPressableProps): ReactNode {
  const pressGuard = use(PressGuardContext);

  function handlePress(): void {
    if (pressGuard.isBlocking(isUrgent)) {
      return;
    }
    // A double tap would toggle back.
    if (props.role === 'switch' || props.role === 'checkbox') {
      pressGuard.blockAllPresses();
    }
    onPress();
  }

  return <Pressable {...props} onPress={handlePress} />;
}
