import { observer } from 'mobx-react-lite';

import { Button } from '../../../ui/Button';
import { usePressGuard } from '../../../ui/PressGuard';
import { useSessionNavigation } from '../../routes';
import { useSessionStores } from '../storeContexts';

export const CompareButton = observer(function CompareButton() {
  const navigation = useSessionNavigation();
  const { chartOptionsStore } = useSessionStores();
  const { comparedRun } = chartOptionsStore.options;
  usePressGuard(comparedRun?.id);
  return comparedRun ? (
    <Button
      variant="secondary"
      label="Stop comparing"
      onPress={() => chartOptionsStore.updateOptions({ comparedRun: null })}
    />
  ) : (
    <Button
      variant="secondary"
      label="Compare runs"
      onPress={() => navigation.navigate('CompareRun')}
    />
  );
});
