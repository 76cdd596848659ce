import { formatCalibrationInProgress } from '../../domain/calibration/calibrationFormat';
import {
  type AlarmState,
  isPump,
  type Parameter,
  type ParameterKey,
} from '../../domain/parameters/parameter';
import { formatChange, type ParameterWrite } from '../../domain/parameters/parameterChange';
import {
  ALARM_LABELS,
  formatOutput,
  formatPumpedVolume,
  formatReading,
  formatUnreadableFields,
  getDisplayedAlarmState,
  MODE_LABELS,
} from '../../domain/parameters/parameterFormat';
import { getValueFormat, isContactSensor } from '../../domain/parameters/parameterTraits';
import { appendUnit, formatExactNumber, formatNumber } from '../../domain/quantity';

const WRITE_FAILURE_LABELS = {
  pending: null,
  unknown: 'Change not confirmed',
  notApplied: 'Change not applied',
};

/** Exactly what a tile displays, as primitives, so that `memo` skips a tile that looks the same. */
export interface TileContent {
  parameterKey: ParameterKey;
  label: string;
  mode: Parameter['mode'];
  valueText: string;
  unit: string;
  /** The setpoint, the pending change, or the pump of a contact sensor. */
  targetText: string;
  /** What a pump has fed in this run. */
  volumeText: string | undefined;
  outputText: string;
  outputPercent: number;
  alarmState: AlarmState;
  unreadableText: string | null;
  calibrationText: string | null;
  writeFailureText: string | null;
  isPending: boolean;
  isFrozen: boolean;
  isLive: boolean;
}

interface TileState {
  write: ParameterWrite | undefined;
  isFrozen: boolean;
  isLive: boolean;
}

export function getTileContent(
  parameter: Parameter,
  { write, isFrozen, isLive }: TileState,
): TileContent {
  const reading = formatReading(parameter);
  return {
    parameterKey: parameter.key,
    label: parameter.label,
    mode: parameter.mode,
    valueText: reading.text,
    unit: reading.unit,
    targetText: formatTarget(parameter, write),
    outputText: formatOutput(
      isContactSensor(parameter.key) ? { ...parameter, outputLabel: '' } : parameter,
    ),
    volumeText: isPump(parameter)
      ? `Fed ${formatPumpedVolume(parameter.totalVolumeMl, parameter)}`
      : undefined,
    outputPercent: Math.round(parameter.output),
    alarmState: getDisplayedAlarmState(parameter),
    unreadableText: formatUnreadableFields(parameter),
    calibrationText: parameter.calibratingUserName
      ? formatCalibrationInProgress(parameter.calibratingUserName)
      : null,
    writeFailureText: write ? WRITE_FAILURE_LABELS[write.status] : null,
    isPending: write?.status === 'pending',
    isFrozen,
    isLive,
  };
}

export function getTileAccessibleName(content: TileContent): string {
  const { alarmState } = content;
  return [
    content.label,
    appendUnit(content.valueText, content.unit),
    (content.isFrozen || !content.isLive) && 'not up to date',
    alarmState !== 'none' && alarmState !== 'sensorFault' && `${ALARM_LABELS[alarmState]} alarm`,
    content.unreadableText,
    MODE_LABELS[content.mode],
    content.targetText,
    content.volumeText,
    content.calibrationText,
    content.writeFailureText,
    `output ${content.outputText}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function formatTarget(parameter: Parameter, write: ParameterWrite | undefined): string {
  const formatSetpoint = (value: number): string =>
    (isPump(parameter) ? formatExactNumber : formatNumber)(
      value,
      getValueFormat(parameter).decimalCount,
    );
  if (write?.status === 'pending') {
    const { change } = write;
    return `${change.field === 'setpoint' ? formatSetpoint(change.value) : formatChange(parameter, change)} pending`;
  }
  if (isContactSensor(parameter.key)) {
    return parameter.outputLabel;
  }
  return parameter.mode === 'profile' ? 'Profile' : `Set ${formatSetpoint(parameter.setpoint)}`;
}
