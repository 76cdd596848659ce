import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Parameter } from '../domain/parameters/parameter';
import { MODE_LABELS } from '../domain/parameters/parameterFormat';
import { Text } from './Text';
import { createThemedStyles, RADII } from './theme';

export function ModeTag({ mode }: { mode: Parameter['mode'] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tag, mode === 'off' && styles.off]}>
      <Text variant="tag" color="secondaryText">
        {MODE_LABELS[mode]}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.tag,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  off: {
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    backgroundColor: colors.surface,
  },
}));
