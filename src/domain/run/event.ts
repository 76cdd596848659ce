import { string } from 'yup';

import { type ParseResult, validateInput } from '../input/parseResult';
import type { CultureSample } from '../samples/cultureSample';
import type { Timestamp } from '../time';

const MAX_NOTE_LENGTH = 500;

export interface ControllerEvent {
  id: string;
  createdAt: Timestamp;
  /** Null for what the controller did automatically. */
  userName: string | null;
  /** Not limited to the known types, so that the app shows the events of newer firmware too. */
  type: string;
  parameterKey: string | null;
  text: string;
  /** Only for the type `sample`; null withdraws the sample of the event `replacesId`. */
  sample?: CultureSample | null;
  replacesId?: string | null;
}

const noteSchema = string()
  .required('Type the note first.')
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

export function parseNote(text: string): ParseResult<string> {
  return validateInput(noteSchema, text.trim());
}

/** Both lists are newest first, and may overlap. */
export function prependEvents(
  newEvents: readonly ControllerEvent[],
  knownEvents: readonly ControllerEvent[],
): ControllerEvent[] {
  const newIds = new Set(newEvents.map(({ id }) => id));
  return [...newEvents, ...knownEvents.filter(({ id }) => !newIds.has(id))];
}

/** A sample counts from when it was drawn, not from when it was entered. */
export function getEventTimeMs({ sample, createdAt }: ControllerEvent): number {
  return Date.parse(sample?.drawnAt ?? createdAt);
}
