import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Returns a function that calls `leaveScreen` after the render in which a reset form has released its guard. */
export function useLeaveAfterRender(leaveScreen: () => void): () => void {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  const leaveLatest = useLatestCallback(leaveScreen);
  // A late confirmation must not close a screen that the user has opened above this one.
  useEffect(() => {
    if (isLeaving && navigation.isFocused()) {
      leaveLatest();
    }
  }, [isLeaving, leaveLatest, navigation]);
  return () => setIsLeaving(true);
}
