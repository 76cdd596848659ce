import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READABLE_WIDTH, SPACING } from './theme';
import { UrgentBannerContext } from './UrgentBannerContext';

export interface ScreenFrameProps {
  /** Stays above the content while that scrolls. Takes at most half the height, then scrolls too. */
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
  const urgentBanner = use(UrgentBannerContext);
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  const paddingBottom = SPACING.medium + (hasTabBar ? 0 : insets.bottom);
  const columnStyle = [styles.column, !isFullWidth && styles.readableWidth];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        scrollsToTop={false}
        keyboardShouldPersistTaps="handled"
        style={styles.banner}
        contentContainerStyle={columnStyle}
      >
        {urgentBanner}
        {banner}
      </ScrollView>
      {children({
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: [columnStyle, { paddingTop: SPACING.tiny, paddingBottom }],
      })}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.medium },
  readableWidth: { maxWidth: MAX_READABLE_WIDTH },
});
