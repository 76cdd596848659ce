import { memo } from 'react';

import { getAlarmSeverity } from '../../domain/alarms/severity';
import { Column } from '../../ui/Column';
import { GuardedPressable } from '../../ui/GuardedPressable';
import { IconLabel } from '../../ui/IconLabel';
import { ModeTag } from '../../ui/ModeTag';
import { ParameterReading } from '../../ui/ParameterReading';
import { ProgressBar } from '../../ui/ProgressBar';
import type { ValueVariant } from '../../ui/ReadingText';
import { Row } from '../../ui/Row';
import { SEVERITY_ICONS } from '../../ui/severityIcons';
import { Text } from '../../ui/Text';
import { createThemedStyles, PRESSED_STYLE, RADII, SPACING } from '../../ui/theme';
import { useSessionNavigation } from '../routes';
import { getTileAccessibleName, type TileContent } from './tileContent';

interface ParameterTileProps extends TileContent {
  valueVariant: ValueVariant;
}

export const ParameterTile = memo(function ParameterTile({
  valueVariant,
  ...content
}: ParameterTileProps) {
  const navigation = useSessionNavigation();
  const styles = useStyles();
  const {
    parameterKey,
    alarmState,
    calibrationText,
    writeFailureText,
    isPending,
    isFrozen,
    isLive,
  } = content;

  return (
    <GuardedPressable
      role="button"
      aria-label={getTileAccessibleName(content)}
      onPress={() => navigation.navigate('ParameterDetail', { parameterKey })}
      style={({ pressed }) => [
        styles.tile,
        alarmState !== 'none' && styles[getAlarmSeverity(alarmState)],
        (isFrozen || !isLive) && styles.greyed,
        pressed && PRESSED_STYLE,
      ]}
    >
      <Row>
        <Text variant="label">{content.label}</Text>
        <ModeTag mode={content.mode} />
      </Row>
      <ParameterReading
        variant={valueVariant}
        text={content.valueText}
        unit={content.unit}
        note={content.volumeText}
        alarmState={alarmState}
        unreadableText={content.unreadableText}
        isFrozen={isFrozen}
        isLive={isLive}
      />
      {calibrationText !== null && (
        <IconLabel icon={SEVERITY_ICONS.warning} label={calibrationText} color="warning" />
      )}
      {writeFailureText !== null && (
        <IconLabel icon={SEVERITY_ICONS.critical} label={writeFailureText} color="critical" />
      )}
      <Column>
        <Row>
          <Text
            variant={isPending ? 'captionStrong' : 'caption'}
            color={isPending ? 'accent' : 'secondaryText'}
          >
            {content.targetText}
          </Text>
          <Text variant="caption" color="secondaryText">
            {content.outputText}
          </Text>
        </Row>
        <ProgressBar percent={content.outputPercent} color="secondaryText" />
      </Column>
    </GuardedPressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.tiny,
    padding: SPACING.medium,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  critical: { borderColor: colors.critical, backgroundColor: colors.criticalBackground },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningBackground },
  greyed: { borderColor: colors.border, backgroundColor: colors.background },
}));
