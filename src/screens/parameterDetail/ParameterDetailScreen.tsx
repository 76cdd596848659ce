import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { isProbeKey } from '../../domain/calibration/calibration';
import { isPump } from '../../domain/parameters/parameter';
import { PARAMETER_TRAITS } from '../../domain/parameters/parameterTraits';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { SplitLayout } from '../../ui/SplitLayout';
import { useScaledWidth } from '../../ui/useScaledWidth';
import type { SessionScreenProps } from '../routes';
import { CalibrationInProgressRow } from '../shared/CalibrationInProgressRow';
import { ParameterScreen } from '../shared/layout/ParameterScreen';
import { LimitMoveOffer } from '../shared/LimitMoveOffer';
import { useSessionStores } from '../shared/storeContexts';
import { AlarmLimitsRow } from './AlarmLimitsRow';
import { ControlCard } from './ControlCard';
import { FeedSection } from './FeedSection';
import { PidRow } from './PidRow';
import { ReadingCard } from './ReadingCard';

const MIN_TWO_COLUMN_WIDTH = 700;
const SINGLE_COLUMN_PLOT_HEIGHT = 72;
/** Of the window's height. */
const TWO_COLUMN_PLOT_FRACTION = 0.4;

export function ParameterDetailScreen({
  navigation,
  route,
}: SessionScreenProps<'ParameterDetail'>): ReactNode {
  const { accountStore } = useSessionStores();
  const hasTwoColumns = useScaledWidth() >= MIN_TWO_COLUMN_WIDTH;
  const { height } = useWindowDimensions();
  const plotHeight = hasTwoColumns
    ? Math.round(TWO_COLUMN_PLOT_FRACTION * height)
    : SINGLE_COLUMN_PLOT_HEIGHT;
  return (
    <ParameterScreen parameterKey={route.params.parameterKey} isFullWidth={hasTwoColumns}>
      {(parameter) => (
        <SplitLayout
          isSideBySide={hasTwoColumns}
          first={<ReadingCard parameter={parameter} plotHeight={plotHeight} />}
          second={
            <>
              {isProbeKey(parameter.key) && typeof parameter.calibratingUserName === 'string' && (
                <List>
                  <CalibrationInProgressRow
                    probeKey={parameter.key}
                    userName={parameter.calibratingUserName}
                  />
                </List>
              )}
              <LimitMoveOffer />
              <SectionTitle title="Control" />
              <ControlCard parameter={parameter} />
              {isPump(parameter) && <FeedSection pump={parameter} />}
              <SectionTitle title="More" />
              <List>
                <AlarmLimitsRow parameter={parameter} />
                {PARAMETER_TRAITS[parameter.key].kind === 'pidLoop' &&
                  accountStore.isPermitted('readPid') && <PidRow parameterKey={parameter.key} />}
                <ListRow
                  title={`About ${PARAMETER_TRAITS[parameter.key].noun} control`}
                  onPress={() => navigation.navigate('AboutParameter', route.params)}
                />
              </List>{' '}
            </>
          }
        />
      )}
    </ParameterScreen>
  );
}
