import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { GuardedPressable } from '../../ui/GuardedPressable';
import { Text } from '../../ui/Text';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  PRESSED_STYLE,
  RADII,
  SPACING,
  useColors,
} from '../../ui/theme';
import { useSessionNavigation } from '../routes';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  routeName: 'Calibration' | 'PrepareRun';
}

export const ActionTile = memo(function ActionTile({
  icon: Icon,
  label,
  routeName,
}: ActionTileProps) {
  const navigation = useSessionNavigation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <GuardedPressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate(routeName)}
      style={({ pressed }) => [styles.tile, pressed && PRESSED_STYLE]}
    >
      <Icon color={colors.accent} />
      <Text variant="heading" color="accent">
        {label}
      </Text>
    </GuardedPressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
