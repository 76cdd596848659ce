import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PARAMETER_KEYS } from '../../domain/parameters/parameter';
import { Grid } from '../../ui/Grid';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { SPACING } from '../../ui/theme';
import { useSessionStores } from '../shared/storeContexts';
import { ActionTile } from './ActionTile';
import { MissingParameterTile } from './MissingParameterTile';
import { ParameterTile } from './ParameterTile';
import { getTileContent } from './tileContent';
import { getTileLayout } from './tileLayout';

export const TileGrid = observer(function TileGrid() {
  const { connectionStore, parameterStore, parameterWriteStore, runStore } = useSessionStores();
  const { columnCount, valueVariant } = getTileLayout(useWindowDimensions());
  if (parameterStore.parameters.length === 0) {
    return <LoadingIndicator label="Waiting for values…" />;
  }
  return (
    <Grid columnCount={columnCount}>
      {PARAMETER_KEYS.map((key) => {
        const parameter = parameterStore.findParameter(key);
        if (!parameter) {
          return <MissingParameterTile key={key} parameterKey={key} />;
        }
        const content = getTileContent(parameter, {
          write: parameterWriteStore.findWrite(key),
          isFrozen: parameterStore.isFrozen(parameter),
          isLive: connectionStore.isLive,
        });
        return <ParameterTile key={key} valueVariant={valueVariant} {...content} />;
      })}
      <View style={styles.actions}>
        {!runStore.isRunInProgress && (
          <ActionTile icon={ClipboardList} label="Prepare a run" routeName="PrepareRun" />
        )}
        <ActionTile icon={Crosshair} label="Calibrate" routeName="Calibration" />
      </View>
    </Grid>
  );
});

const styles = StyleSheet.create({ actions: { flexGrow: 1, gap: SPACING.small } });
