import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READABLE_WIDTH, SPACING } from './theme';

export interface ScreenFrameProps {
  /** Stays above the content while that scrolls. */
  banner?: ReactNode;
  /** Uses the whole width of a tablet; otherwise the content keeps a readable width. */
  isFullWidth?: boolean;
  /** Renders a scroll view or a virtualised list with `scrollProps`. */
  children: (
    scrollProps: Pick<ScrollViewProps, 'contentContainerStyle' | 'keyboardShouldPersistTaps'>,
  ) => ReactNode;
}

/** Keeps scrollable content clear of the safe-area insets and the keyboard. */
export function ScreenFrame({
  banner,
  isFullWidth = false,
  children,
}: ScreenFrameProps): ReactNode {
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
      {children({
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: [columnStyle, { paddingTop: SPACING.tiny, paddingBottom }],
      })}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.medium },
  readableWidth: { maxWidth: MAX_READABLE_WIDTH },
});
