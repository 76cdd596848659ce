import { compareStructural } from 'mobx';
import { useState } from 'react';

import type { FieldErrors, FormResult } from '../../../domain/input/formResult';

type TextFieldName<Draft> = {
  [Name in keyof Draft]: string extends Draft[Name] ? Name : never;
}[keyof Draft] &
  string;

interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface Form<Draft, Value> {
  draft: Draft;
  /** Null while the draft is invalid. */
  value: Value | null;
  /** `value`, from `submitForm` until the next edit, `cancelSubmit` or `resetForm`. */
  submittedValue: Value | null;
  /** Empty before the first submit; from then on they follow each edit. */
  errors: FieldErrors;
  /** The draft's errors, also before the first submit. */
  draftErrors: FieldErrors;
  hasEdits: boolean;
  editDraft: (edit: Partial<Draft>) => void;
  bindTextField: (name: TextFieldName<Draft>) => TextFieldBinding;
  submitForm: () => void;
  cancelSubmit: () => void;
  /** Keeps edits made since this render, because a write can be confirmed long after it. */
  resetForm: () => void;
}

/**
 * Holds only the user's edits. Untouched fields follow `savedDraft`, so a reload neither overwrites
 * the user's input nor lets the form undo another user's change to another field.
 */
export function useForm<Draft extends object, Value>(
  savedDraft: Draft,
  parseDraft: (draft: Draft) => FormResult<Value>,
): Form<Draft, Value> {
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [phase, setPhase] = useState<'editing' | 'submitted' | 'correcting'>('editing');
  const draft = { ...savedDraft, ...edits };
  const result = parseDraft(draft);
  const value = result.isValid ? result.value : null;
  const draftErrors = result.isValid ? {} : result.errors;
  const errors = phase === 'editing' ? {} : draftErrors;

  // A change on the controller can invalidate a submitted draft, which must then be submitted again.
  if (phase === 'submitted' && !result.isValid) {
    setPhase('correcting');
  }

  function cancelSubmit(): void {
    setPhase((previousPhase) => (previousPhase === 'submitted' ? 'correcting' : previousPhase));
  }

  function editDraft(edit: Partial<Draft>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...edit }));
    cancelSubmit();
  }

  return {
    draft,
    value,
    submittedValue: phase === 'submitted' ? value : null,
    errors,
    draftErrors,
    hasEdits: !compareStructural(draft, savedDraft),
    editDraft,
    bindTextField: (name) => ({
      value: String(draft[name]),
      error: errors[name],
      onChangeText: (text) => editDraft({ [name]: text } as Partial<Draft>),
    }),
    submitForm: () => setPhase(result.isValid ? 'submitted' : 'correcting'),
    cancelSubmit,
    resetForm: () => {
      setEdits((latestEdits) => (latestEdits === edits ? {} : latestEdits));
      setPhase('editing');
    },
  };
}
