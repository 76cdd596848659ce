import type { ReactNode } from 'react';

import type { SettingsDescription } from '../domain/settings/settingChange';
import { List } from './List';
import { ListRow } from './ListRow';

/** Read-only rows, each with a label and a value. */
export function DescriptionList({ description }: { description: SettingsDescription }): ReactNode {
  return (
    <List>
      {Object.entries(description).map(([label, value]) => (
        <ListRow key={label} title={label} value={value} />
      ))}
    </List>
  );
}
