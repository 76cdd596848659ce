import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READABLE_WIDTH, SPACING } from './theme';

export interface ScreenProps {
  /** Stays above the content while that scrolls. */
  banner?: ReactNode;
  /** Uses the whole width of a tablet; otherwise the content keeps a readable width. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Scrollable content that stays clear of the safe-area insets and the keyboard. */
export function Screen({ banner, isFullWidth = false, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext);
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  const paddingBottom = SPACING.medium + (hasTabBar ? 0 : insets.bottom);
  const columnStyle = [styles.column, !isFullWidth && styles.readableWidth];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={columnStyle}>{banner}</View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.medium },
  readableWidth: { maxWidth: MAX_READABLE_WIDTH },
  content: { gap: SPACING.medium, paddingTop: SPACING.tiny },
});
