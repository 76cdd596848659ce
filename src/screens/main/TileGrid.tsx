import { observer } from 'mobx-react-lite';
import { useWindowDimensions } from 'react-native';

import { PARAMETER_KEYS } from '../../domain/parameters/parameter';
import { Grid } from '../../ui/Grid';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { useSessionStores } from '../shared/storeContexts';
import { CalibrateTile } from './CalibrateTile';
import { MissingParameterTile } from './MissingParameterTile';
import { ParameterTile } from './ParameterTile';
import { getTileContent } from './tileContent';
import { getTileLayout } from './tileLayout';

export const TileGrid = observer(function TileGrid() {
  const { connectionStore, parameterStore, parameterWriteStore } = useSessionStores();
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
      <CalibrateTile />
    </Grid>
  );
});
