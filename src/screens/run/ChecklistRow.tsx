import type { ReactNode } from 'react';

import type { ChecklistItem, ChecklistTarget } from '../../domain/run/runChecklist';
import { ListRow } from '../../ui/ListRow';
import { useSessionNavigation } from '../routes';

export function ChecklistRow({
  item: { title, problem, target },
}: {
  item: ChecklistItem;
}): ReactNode {
  const navigation = useSessionNavigation();

  function openTarget(openedTarget: ChecklistTarget): void {
    switch (openedTarget.type) {
      case 'vessel':
        navigation.navigate('Vessel');
        break;
      case 'calibration':
        navigation.navigate('Calibration');
        break;
      case 'parameter':
        navigation.navigate('ParameterDetail', { parameterKey: openedTarget.parameterKey });
    }
  }

  return (
    <ListRow
      title={title}
      value={problem === null ? 'OK' : undefined}
      warning={problem ?? undefined}
      onPress={target ? () => openTarget(target) : undefined}
    />
  );
}
