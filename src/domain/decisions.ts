import type { Entry } from './entry';

export type Decision = 'keep' | 'void' | 'move';

/** The owner's answers to a command's questions, by the id of the entry in question. */
export type Decisions = Record<number, Decision>;

/** The answers that each kind of question accepts. None is a default. */
export const QUESTION_OPTIONS = {
  /** An adjustment that was made for the corrected entry as it stood. */
  adjustment: ['keep', 'void'],
  paymentOfVoidSale: ['keep', 'void'],
  paymentOfMovedSale: ['keep', 'move'],
  /** An opening balance that is dated after another entry. `keep` means that it includes that entry. */
  opening: ['move', 'keep'],
} as const satisfies Record<string, readonly Decision[]>;

/** Something that a command cannot decide for the owner. */
export interface EntryQuestion {
  topic: keyof typeof QUESTION_OPTIONS;
  entry: Entry;
}

/** Returns null unless `decisions` has an answer that `question` accepts. */
export function findAnswer({ topic, entry }: EntryQuestion, decisions: Decisions = {}): Decision | null {
  return QUESTION_OPTIONS[topic].find((option) => option === decisions[entry.id]) ?? null;
}
