import type { ReactNode } from 'react';

import type { ChecklistItem } from '../../domain/run/runChecklist';
import { ListRow } from '../../ui/ListRow';
import { useSessionNavigation } from '../routes';

export function ChecklistRow({
  item: { title, detail, notice, problem, target },
}: {
  item: ChecklistItem;
}): ReactNode {
  const navigation = useSessionNavigation();

  function openTarget(): void {
    switch (target.type) {
      case 'vessel':
        navigation.navigate('Vessel');
        break;
      case 'calibration':
        navigation.navigate('Calibration');
        break;
      case 'alerts':
        navigation.navigate('AppSettings');
        break;
      case 'parameter':
        navigation.navigate('ParameterDetail', { parameterKey: target.parameterKey });
    }
  }

  return (
    <ListRow
      title={title}
      value={problem === null ? 'Ready' : undefined}
      detail={detail}
      notice={notice}
      warning={problem ?? undefined}
      onPress={openTarget}
    />
  );
}
