import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Text } from '../../../ui/Text';

/** On Wi-Fi without internet access, Android sends requests over mobile data. */
export function MobileDataHint(): ReactNode {
  return (
    Platform.OS === 'android' && (
      <Text variant="detail" color="secondaryText">
        If this Wi-Fi has no internet, switch mobile data off.
      </Text>
    )
  );
}
