import { formatCount } from './format-text';

export const OFFICE_NOTICE_TEXT = {
  disputesHint: 'Accept or reject',
  unclosedDayHint: 'Count the cash and close it',
  describeCheques: (count: number): string => `${formatCount(count, 'cheque')} to deposit`,
  describeDisputes: (count: number): string => formatCount(count, 'open dispute'),
  describeUnclosedDay: (date: string): string => `${date} is not closed`,
};
