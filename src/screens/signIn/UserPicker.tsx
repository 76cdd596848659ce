import { type ReactNode, useState } from 'react';

import { normalizeUserName } from '../../domain/users/userForm';
import { List } from '../../ui/List';
import { RadioRow } from '../../ui/RadioRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { TextField } from '../../ui/TextField';

/** A longer list would push the password field far off the screen, so it gets a search field. */
const MAX_LISTED_USER_COUNT = 8;

interface UserPickerProps {
  userNames: readonly string[];
  selectedName: string | undefined;
  onSelect: (userName: string) => void;
}

export function UserPicker({ userNames, selectedName, onSelect }: UserPickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = normalizeUserName(searchText);
  const matchingNames =
    query === '' ? userNames : userNames.filter((name) => normalizeUserName(name).includes(query));
  // The selected user and an exact match are listed even if eight others come before them.
  const pinnedNames = userNames.filter(
    (name) => name === selectedName || (query !== '' && normalizeUserName(name) === query),
  );
  const listedNames = [
    ...new Set([...matchingNames.slice(0, MAX_LISTED_USER_COUNT), ...pinnedNames]),
  ];
  return (
    <>
      {userNames.length > MAX_LISTED_USER_COUNT ? (
        <TextField
          label="Find your name"
          hint={`${matchingNames.length} of ${userNames.length} users match`}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : (
        <SectionTitle title="User" />
      )}
      <List>
        {listedNames.map((name) => (
          <RadioRow
            key={name}
            title={name}
            isSelected={name === selectedName}
            onSelect={() => onSelect(name)}
          />
        ))}
      </List>
    </>
  );
}
