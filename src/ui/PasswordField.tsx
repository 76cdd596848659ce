import { type ReactNode, useState } from 'react';

import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

/** Can reveal the password, because gloved fingers mistype and five failures lock the account. */
export function PasswordField(props: TextFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const toggleLabel = isRevealed ? 'Hide' : 'Show';
  return (
    <TextField
      autoComplete="current-password"
      secureTextEntry={!isRevealed}
      accessory={
        <Button
          variant="secondary"
          label={toggleLabel}
          accessibleName={`${toggleLabel} password`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
