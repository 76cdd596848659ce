import { observer } from 'mobx-react-lite';

import { Grid } from '../../ui/Grid';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { useSessionStores } from '../shared/storeContexts';
import { ParameterTile } from './ParameterTile';
import { getTileContent } from './tileContent';

export const TileGrid = observer(function TileGrid() {
  const { connectionStore, parameterStore, parameterWriteStore } = useSessionStores();
  if (parameterStore.parameters.length === 0) {
    return <LoadingIndicator label="Waiting for values…" />;
  }
  return (
    <Grid>
      {parameterStore.parameters.map((parameter) => (
        <ParameterTile
          key={parameter.key}
          {...getTileContent(parameter, {
            write: parameterWriteStore.findWrite(parameter.key),
            isStale: parameterStore.isStale(parameter),
            isLive: connectionStore.isLive,
          })}
        />
      ))}
    </Grid>
  );
});
