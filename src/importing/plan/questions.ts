import type { ExistingRecord, KnownCustomer } from '../../books/imports/import-queries';
import type { IsoDate } from '../../domain/date';
import type { Party } from '../records/party';
import type { BillAmbiguity, ImportRecord } from '../records/record';

type QuestionDetail =
  | { code: 'marked'; mark: string }
  | BillAmbiguity
  | {
      code: 'sameName' | 'samePhone' | 'similarName';
      party: Party;
      candidates: KnownCustomer[];
      selectable: KnownCustomer[];
    }
  | { code: 'beforeOpening' | 'afterEntries'; openingDate: IsoDate }
  | { code: 'possibleDuplicate'; existing: ExistingRecord };

/** A number is the id of a candidate customer. */
export type Answer = 'skip' | 'import' | 'alternative' | 'omitBalance' | 'newCustomer' | number;

/** By `Question.key`. */
export type Answers = Readonly<Record<string, Answer>>;

export interface Question {
  /** Stable for as long as the sheet and its mapping stay the same. */
  key: string;
  detail: QuestionDetail;
  choices: Answer[];
  /** While it is null, `records` are skipped. */
  answer: Answer | null;
  records: [ImportRecord, ...ImportRecord[]];
}

/** Returns the answer, or 'skip' if there is none yet. Records that give the same `subject` share one question. */
export type AskQuestion = (record: ImportRecord, detail: QuestionDetail, subject?: string) => Answer;

function listChoices(detail: QuestionDetail): Answer[] {
  switch (detail.code) {
    case 'amountMismatch':
    case 'repeatedAmount':
    case 'repeatedDiscount':
      return ['import', 'alternative', 'skip'];
    case 'sameName':
    case 'samePhone':
    case 'similarName':
      return [...detail.selectable.map(({ id }) => id), 'newCustomer', 'skip'];
    case 'afterEntries':
      return ['omitBalance', 'import'];
    default:
      return ['skip', 'import'];
  }
}

export function createQuestionLog(answers: Answers): { askQuestion: AskQuestion; listQuestions: () => Question[] } {
  const questions = new Map<string, Question>();
  return {
    listQuestions: () => [...questions.values()],
    askQuestion(record, detail, subject = `row ${record.rows[0].rowNumber}`) {
      const key = `${detail.code}:${subject}`;
      const existing = questions.get(key);
      if (existing) {
        existing.records.push(record);
        return existing.answer ?? 'skip';
      }
      const choices = listChoices(detail);
      const defaultAnswer = detail.code === 'similarName' ? 'newCustomer' : null;
      const answer = choices.find((choice) => choice === answers[key]) ?? defaultAnswer;
      questions.set(key, { key, detail, choices, answer, records: [record] });
      return answer ?? 'skip';
    },
  };
}

export function countOpenQuestions(questions: readonly Question[]): number {
  return questions.filter(({ answer }) => answer === null).length;
}

export function isSkipping({ answer }: Question): boolean {
  return answer === null || answer === 'skip';
}

/** Returns the other open questions of the same kind, to which the owner may want to give the same answer. */
export function listSimilarQuestions(question: Question, questions: readonly Question[]): Question[] {
  const getKind = ({ detail, choices }: Question): string => [detail.code, ...choices].join();
  return questions.filter(
    (other) => other.key !== question.key && other.answer === null && getKind(other) === getKind(question),
  );
}
