/** Text for users: what happened, and what to do about it. */
export interface UserMessage {
  title: string;
  detail?: string;
}

export function convertToSentence(title: string): string {
  return title.replace(/[.!]?$/, '.');
}
