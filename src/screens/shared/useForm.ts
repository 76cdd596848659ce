import { compareShallow } from 'mobx';
import { useState } from 'react';

import type { FormResult } from '../../domain/formResult';

type TextFieldName<Draft> = {
  [Name in keyof Draft]: string extends Draft[Name] ? Name : never;
}[keyof Draft] &
  string;

interface TextFieldBinding {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

export interface Form<Draft, Value> {
  draft: Draft;
  hasEdits: boolean;
  /** Whether the last submit found errors. */
  hasErrors: boolean;
  /** The valid value from `submitForm` until the next edit, `cancelSubmit` or `resetForm`. */
  submittedValue: Value | null;
  editDraft: (edit: Partial<Draft>) => void;
  bindTextField: (name: TextFieldName<Draft>) => TextFieldBinding;
  submitForm: () => void;
  cancelSubmit: () => void;
  resetForm: () => void;
}

/**
 * Holds only the user's edits. Untouched fields follow `savedDraft`, so a reload neither overwrites
 * the user's input nor lets the form undo a colleague's change to another field.
 */
export function useForm<Draft extends object, Value>(
  savedDraft: Draft,
  parseDraft: (draft: Draft) => FormResult<Value>,
): Form<Draft, Value> {
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const draft = { ...savedDraft, ...edits };
  const result = isSubmitted ? parseDraft(draft) : null;

  function editDraft(edit: Partial<Draft>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...edit }));
    setIsSubmitted(false);
  }

  return {
    draft,
    hasEdits: !compareShallow(draft, savedDraft),
    hasErrors: result?.isValid === false,
    submittedValue: result?.isValid ? result.value : null,
    editDraft,
    bindTextField: (name) => ({
      value: String(draft[name]),
      error: result?.isValid === false ? (result.errors[name] ?? null) : null,
      onChangeText: (text) => editDraft({ [name]: text } as Partial<Draft>),
    }),
    submitForm: () => setIsSubmitted(true),
    cancelSubmit: () => setIsSubmitted(false),
    resetForm: () => {
      setEdits({});
      setIsSubmitted(false);
    },
  };
}
