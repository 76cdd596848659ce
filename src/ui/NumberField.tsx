import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';

/** `returnKeyType` gives the iOS decimal pad, which has no return key, a Done bar. */
export function NumberField(props: TextFieldProps): ReactNode {
  return <TextField keyboardType="decimal-pad" returnKeyType="done" {...props} />;
}
