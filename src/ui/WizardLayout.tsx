import { type ReactNode, use, useEffect } from 'react';
import { View } from 'react-native';

import { Column } from './Column';
import { usePressGuard } from './PressGuard';
import { ScrollViewRefContext } from './Screen';
import { Text } from './Text';
import { createThemedStyles, RADII, SPACING } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface WizardLayoutProps {
  stepIndex: number;
  stepCount: number;
  title: string;
  instruction: string;
  /** Buttons, kept at the bottom of the screen. */
  actions: ReactNode;
  children?: ReactNode;
}

export function WizardLayout({
  stepIndex,
  stepCount,
  title,
  instruction,
  actions,
  children,
}: WizardLayoutProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = use(ScrollViewRefContext);
  useAnnouncement(title);
  usePressGuard(title);
  // The previous step's scroll offset would hide this step's instruction in a short window.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollViewRef, stepIndex]);
  return (
    <>
      <View style={styles.progress}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <Column>
        <Text variant="detail" color="secondaryText">
          Step {stepIndex + 1} of {stepCount}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text>{instruction}</Text>
      </Column>
      {children}
      <View style={styles.actions}>{actions}</View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { flexDirection: 'row', gap: SPACING.tiny },
  segment: { flex: 1, height: 4, borderRadius: RADII.bar, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.small },
}));
