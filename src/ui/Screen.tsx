import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { SPACING } from './theme';

export interface ScreenProps extends Omit<ScreenFrameProps, 'children'> {
  children: ReactNode;
}

export function Screen({ children, ...frameProps }: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      {(scrollProps) => (
        <ScrollView
          {...scrollProps}
          contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
        >
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.medium },
});
