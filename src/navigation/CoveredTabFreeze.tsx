import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';

import type { SessionScreenProps } from '../screens/routes';

/**
 * Stops `children` from rendering while a stack screen covers the tabs. The stack's own
 * `freezeOnBlur` skips the screen directly below the top one.
 */
export function CoveredTabFreeze({
  navigation,
  children,
}: Pick<SessionScreenProps<'Tabs'>, 'navigation'> & { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isCovered, setIsCovered] = useState(false);
  // A back gesture reveals the tabs before they have the focus.
  useEffect(
    () => navigation.addListener('transitionStart', () => setIsCovered(false)),
    [navigation],
  );
  useEffect(
    () => navigation.addListener('transitionEnd', ({ data }) => setIsCovered(data.closing)),
    [navigation],
  );
  return <Freeze freeze={isCovered && !isFocused}>{children}</Freeze>;
}
