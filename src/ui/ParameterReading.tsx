import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { getAlarmSeverity } from '../domain/alarms/severity';
import type { AlarmState } from '../domain/parameters/parameter';
import { ALARM_LABELS, type Reading } from '../domain/parameters/parameterFormat';
import { IconLabel } from './IconLabel';
import { ReadingText, type ValueVariant } from './ReadingText';
import { Row } from './Row';
import { SEVERITY_ICONS } from './severityIcons';
import { Text } from './Text';

interface ParameterReadingProps extends Reading {
  variant: ValueVariant;
  /** Shown beside the value. */
  note?: string;
  alarmState: AlarmState;
  unreadableText: string | null;
  isFrozen: boolean;
  isLive: boolean;
}

/** A measured value with its alarm and frozen badges. */
export function ParameterReading({
  variant,
  text,
  unit,
  note,
  alarmState,
  unreadableText,
  isFrozen,
  isLive,
}: ParameterReadingProps): ReactNode {
  const severity = getAlarmSeverity(alarmState);
  const hasSensorFault = alarmState === 'sensorFault';
  return (
    <Row>
      {!hasSensorFault && (
        <ReadingText
          text={text}
          unit={unit}
          variant={variant}
          color={isLive && !isFrozen ? 'text' : 'secondaryText'}
        />
      )}
      {note !== undefined && (
        <Text variant="caption" color="secondaryText">
          {note}
        </Text>
      )}
      {alarmState !== 'none' && (
        <IconLabel
          icon={SEVERITY_ICONS[severity]}
          label={ALARM_LABELS[alarmState]}
          color={severity}
          variant={hasSensorFault ? 'heading' : 'captionStrong'}
        />
      )}
      {unreadableText !== null && (
        <IconLabel icon={SEVERITY_ICONS.warning} label={unreadableText} color="warning" />
      )}
      {isFrozen && <IconLabel icon={Clock} label="Frozen" color="warning" />}
    </Row>
  );
}
