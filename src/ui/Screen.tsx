import { createContext, type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { SPACING } from './theme';

/** Lets the content of a `Screen` scroll it. */
export const ScrollViewRefContext = createContext<RefObject<ScrollView | null>>({ current: null });

export interface ScreenProps extends Omit<ScreenFrameProps, 'children'> {
  children: ReactNode;
}

export function Screen({ children, ...frameProps }: ScreenProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScreenFrame {...frameProps}>
      {(scrollProps) => (
        <ScrollView
          {...scrollProps}
          ref={scrollViewRef}
          contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
        >
          <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.medium },
});
