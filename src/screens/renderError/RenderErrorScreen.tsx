import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SEVERITY_ICONS } from '../../ui/severityIcons';
import { createThemedStyles, SPACING } from '../../ui/theme';

/** The stores live outside the error boundary, so the session and its polling continue. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Screen>
        <EmptyState
          icon={SEVERITY_ICONS.warning}
          title="This screen could not be shown"
          detail="The app hit an unexpected error. The controller is not affected and keeps running."
        >
          <Button label="Back to the start" onPress={resetErrorBoundary} />
        </EmptyState>
      </Screen>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, paddingTop: SPACING.huge, backgroundColor: colors.background },
}));
