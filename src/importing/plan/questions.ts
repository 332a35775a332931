import type { RecordKind } from '../../books/import-tables';
import type { ExistingRecord, KnownCustomer } from '../../books/imports/import-queries';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { type Doubt, type DoubtAnswer, listDoubtAnswers } from '../records/doubts';
import type { Party } from '../records/party';
import type { Source } from '../records/source';
import type { SheetRow } from '../sheet';

/** An entry in the books, or a record of the file, as a question quotes it. */
export interface QuotedRecord {
  /** Null for a cash sale. */
  name: string | null;
  date: IsoDate;
  amount: Money;
}

export type QuestionDetail =
  | Doubt
  | {
      code: 'sameName' | 'samePhone' | 'similarName';
      party: Party;
      candidates: KnownCustomer[];
      selectable: KnownCustomer[];
    }
  | { code: 'beforeOpening' | 'afterEntries'; openingDate: IsoDate; amount: Money }
  | { code: 'otherOpening'; amount: Money; existingAmount: Money }
  | { code: 'possibleDuplicate'; amount: Money; existing: ExistingRecord; isInFile: boolean }
  | { code: 'paymentsOverlap' }
  | { code: 'changed'; earlier: QuotedRecord; later: QuotedRecord }
  | { code: 'renamed'; earlierName: string; laterName: string; canRename: boolean }
  | { code: 'removed'; kind: Exclude<RecordKind, 'customer'>; earlier: QuotedRecord; canVoid: boolean };

/** A number is the id of a candidate customer. */
export type Answer =
  DoubtAnswer | 'skip' | 'omitBalance' | 'newCustomer' | 'replace' | 'keepBoth' | 'rename' | 'void' | 'keep' | number;

/** By `Question.key`. */
export type Answers = Readonly<Record<string, Answer>>;

/** Rows of one sheet. */
export interface SheetRows {
  source: Source;
  rows: SheetRow[];
}

export interface Question {
  /** Stable for as long as the file and its mapping stay the same. */
  key: string;
  detail: QuestionDetail;
  choices: Answer[];
  /** While it is null, the rows are skipped and the books stay as they are. */
  answer: Answer | null;
  /** Empty for a question about something that the file no longer has. */
  groups: SheetRows[];
}

/** Returns the answer, or 'skip' if there is none yet. Rows that give the same `subject` share one question. */
export type AskQuestion = (group: SheetRows | null, detail: QuestionDetail, subject?: string) => Answer;

function listChoices(detail: QuestionDetail): Answer[] {
  switch (detail.code) {
    case 'sameName':
    case 'samePhone':
    case 'similarName':
      return [...detail.selectable.map(({ id }) => id), 'newCustomer', 'skip'];
    case 'afterEntries':
      return ['omitBalance', 'import'];
    case 'otherOpening':
      return ['replace', 'omitBalance'];
    case 'changed':
      return ['replace', 'keepBoth'];
    case 'renamed':
      return detail.canRename ? ['rename', 'replace', 'keepBoth'] : ['replace', 'keepBoth'];
    case 'removed':
      return detail.canVoid ? ['void', 'keep'] : ['keep'];
    case 'marked':
    case 'beforeOpening':
    case 'possibleDuplicate':
    case 'paymentsOverlap':
      return ['skip', 'import'];
    default:
      return [...listDoubtAnswers(detail), 'skip'];
  }
}

/** Returns the subject of a question that no other rows share. */
export function getRowSubject({ source, rows }: SheetRows): string {
  return `${source.sheet.name}!${rows[0]?.rowNumber}`;
}

export function createQuestionLog(answers: Answers): { askQuestion: AskQuestion; listQuestions: () => Question[] } {
  const questions = new Map<string, Question>();
  return {
    listQuestions: () => [...questions.values()],
    askQuestion(group, detail, subject) {
      const key = `${detail.code}:${subject ?? (group && getRowSubject(group))}`;
      let question = questions.get(key);
      if (!question) {
        const choices = listChoices(detail);
        const defaultAnswer = detail.code === 'similarName' ? 'newCustomer' : null;
        question = {
          key,
          detail,
          choices,
          answer: choices.find((choice) => choice === answers[key]) ?? defaultAnswer,
          groups: [],
        };
        questions.set(key, question);
      }
      if (group && group.rows !== question.groups.at(-1)?.rows) question.groups.push(group);
      return question.answer ?? 'skip';
    },
  };
}

export function countOpenQuestions(questions: readonly Question[]): number {
  return questions.filter(({ answer }) => answer === null).length;
}

export function isSkipping({ answer }: Question): boolean {
  return answer === null || answer === 'skip';
}

/** Whether the answer can change an entry that an earlier version of the file brought in. */
export function isCorrectionQuestion({ detail }: Question): boolean {
  return detail.code === 'changed' || detail.code === 'renamed' || detail.code === 'removed';
}

/** Returns the other open questions of the same kind, to which the owner may want to give the same answer. */
export function listSimilarQuestions(question: Question, questions: readonly Question[]): Question[] {
  const getKind = ({ detail, choices }: Question): string => [detail.code, ...choices].join();
  return questions.filter(
    (other) => other.key !== question.key && other.answer === null && getKind(other) === getKind(question),
  );
}
