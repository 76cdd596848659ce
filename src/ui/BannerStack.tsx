import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

/** Spaces the banners that stay above a screen's content. */
export function BannerStack({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({ stack: { gap: SPACING.tiny, paddingVertical: SPACING.tiny } });
