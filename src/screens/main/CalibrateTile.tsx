import Crosshair from 'lucide-react-native/icons/crosshair';
import { memo } from 'react';

import { GuardedPressable } from '../../ui/GuardedPressable';
import { Text } from '../../ui/Text';
import { createThemedStyles, PRESSED_STYLE, RADII, SPACING, useColors } from '../../ui/theme';
import { useSessionNavigation } from '../routes';

export const CalibrateTile = memo(function CalibrateTile() {
  const navigation = useSessionNavigation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <GuardedPressable
      role="button"
      aria-label="Calibrate"
      onPress={() => navigation.navigate('Calibration')}
      style={({ pressed }) => [styles.tile, pressed && PRESSED_STYLE]}
    >
      <Crosshair color={colors.accent} />
      <Text variant="heading" color="accent">
        Calibrate
      </Text>
    </GuardedPressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    padding: SPACING.medium,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
