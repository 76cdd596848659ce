import { observer } from 'mobx-react-lite';

import { Button } from '../../../ui/Button';
import { useSessionNavigation } from '../../routes';
import { useIsReadOnly } from '../writes/useWriteRestriction';

/** Stays available offline, so that a sample can be typed while it is fresh. */
export const AddSampleButton = observer(function AddSampleButton({ runId }: { runId: string }) {
  const navigation = useSessionNavigation();
  return (
    !useIsReadOnly('addEvent') && (
      <Button label="Add sample" onPress={() => navigation.navigate('Sample', { runId })} />
    )
  );
});
