import type { DateRange } from '../domain/date';
import type { Cell } from '../importing/sheet';
import { formatDate } from './format-date';
import { formatCount, joinDetails } from './format-text';

const STEP_COUNT = 4;
const MAX_SAMPLE_LENGTH = 110;

export const IMPORT_TEXT = {
  title: 'Import',
  describeStep: (step: number): string => `Step ${step} of ${STEP_COUNT}`,
  introTitle: 'Bring in your old books',
  intro:
    'Choose an Excel or CSV file, as you keep it. Start with customers, then sales, then payments. You check everything before it is saved.',
  chooseFile: 'Choose a file',
  reading: 'Reading the file',
  templates: 'Or start from a template',
  pastImports: 'Past imports',
  undo: 'Undo',
  undoing: 'Undoing',
  undone: 'Undone',
  getUndoLabel: (fileName: string): string => `Undo ${fileName}`,
  undoTitle: 'Undo this import?',
  undoConfirm: 'Undo import',
  undoReasons: ['Wrong file', 'Wrong columns', 'Will import again'],
  describeUndo: (records: string, fileName: string): string =>
    `This takes the ${records} from ${fileName} out of the books. Entries that you have changed since become void, and customers with other entries stay. You can import the file again afterwards.`,

  sheetTitle: 'What is in this file?',
  sheet: 'Sheet',
  sheetType: 'It holds',
  describeFirstRows: (rowCount: number): string => `The start of its ${formatCount(rowCount, 'row')}`,

  columnsTitle: 'Match the columns',
  headerRow: 'Row with the column names',
  noHeaderRow: 'None',
  columns: 'Tap a column to change what it means',
  describeCurrentColumn: (columnName: string): string => `Now read from “${columnName}”`,
  notUsed: 'Not used',
  emptyColumn: 'Empty',
};

export const PREVIEW_TEXT = {
  title: 'Check before importing',
  checking: 'Checking the rows',
  importing: 'Importing',
  ready: 'Ready',
  nothingNew: 'Nothing to import',
  getImportLabel: (records: string): string => `Import ${records}`,
  getChangeLabel: (subject: string): string => `Change: ${subject}`,
  describeRange: ({ from, to }: DateRange): string =>
    from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`,
  describeOwed: (amount: string): string => `They owe ${amount}`,
  describeAdvances: (amount: string): string => `Advances ${amount}`,
  describeNewCustomers: (count: number): string => formatCount(count, 'new customer'),
  describeSimilar: (count: number): string => `${count} ${count === 1 ? 'looks' : 'look'} like someone you have`,
  describeTerms: (creditDays: number): string => formatCount(creditDays, 'credit day'),
  describeRepeated: (count: number): string => `${count} already imported`,
  skipped: 'Skipped',
  acceptedList: 'What will be imported',
  describeQuestions: (openCount: number): string =>
    openCount === 0 ? 'Your answers' : `${formatCount(openCount, 'question')} for you`,
  unanswered: 'Skipped until you answer',
  answer: 'Answer',
  getApplyToOthersLabel: (count: number): string => `Same answer for ${formatCount(count, 'other')} like this`,
  describeErrors: (rowCount: number): string => `${formatCount(rowCount, 'row')} will be skipped`,
  reopenHint: 'Tap to reopen the day.',
  saveSkippedRows: 'Save the skipped rows',
  doneTitle: 'Imported',
  describeAdded: (records: string): string => `${records} imported`,
  undoHint: 'You can undo this under Past imports.',
  describeSkipped: (rowCount: number): string => `${formatCount(rowCount, 'row')} skipped`,
  mendHint: 'Save them as a file, mend them, and import that file.',
};

export function describeCells(cells: readonly Cell[]): string {
  const text = joinDetails(...cells.map(String));
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
}
