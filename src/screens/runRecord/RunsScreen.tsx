import type { ReactNode } from 'react';

import type { SessionScreenProps } from '../routes';
import { RunListScreen } from '../shared/runs/RunListScreen';

export function RunsScreen({ navigation }: SessionScreenProps<'Runs'>): ReactNode {
  return (
    <RunListScreen
      onSelect={({ id }) => navigation.navigate('RunRecord', { runId: id, section: 'summary' })}
    />
  );
}
