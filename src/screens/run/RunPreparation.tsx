import { observer } from 'mobx-react-lite';

import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { useSessionNavigation } from '../routes';
import { ResourceGroupStatus } from '../shared/loading/ResourceGroupStatus';
import { ChecklistRow } from './ChecklistRow';
import { StartLoopsButton } from './StartLoopsButton';
import { StartRunForm } from './StartRunForm';
import { useChecklist } from './useChecklist';

export const RunPreparation = observer(function RunPreparation() {
  const navigation = useSessionNavigation();
  const { items, resources } = useChecklist();

  return (
    <>
      <List>
        <ListRow
          title="Prepare a run"
          detail="Repeat an earlier run, or start from the defaults"
          onPress={() => navigation.navigate('PrepareRun')}
        />
      </List>
      <SectionTitle title="Before you start" />
      <ResourceGroupStatus resources={resources} />
      {items && (
        <List>
          {items.map((item) => (
            <ChecklistRow key={item.title} item={item} />
          ))}
        </List>
      )}
      {items && <StartLoopsButton />}
      <StartRunForm items={items} resources={resources} />
    </>
  );
});
