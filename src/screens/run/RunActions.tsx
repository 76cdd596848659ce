import type { ReactNode } from 'react';

import { combineFields } from '../../domain/input/formResult';
import { parseNote } from '../../domain/run/event';
import type { Run } from '../../domain/run/status';
import { useForm } from '../shared/forms/useForm';
import { NoteForm } from './NoteForm';
import { RunLinks } from './RunLinks';

/** Holds the note's form, because ending the run must warn of a note that is not added yet. */
export function RunActions({
  run,
  onNoteAdded,
}: {
  run: Run | undefined;
  onNoteAdded: () => void;
}): ReactNode {
  const form = useForm({ note: '' }, ({ note }) => combineFields({ note: parseNote(note) }));
  return (
    <>
      <NoteForm form={form} onAdded={onNoteAdded} />
      {run && <RunLinks run={run} hasUnsentNote={form.hasEdits} />}
    </>
  );
}
