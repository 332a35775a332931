import { ADJUSTMENTS_MESSAGES } from './adjustments';
import { AUDIT_MESSAGES } from './audit';
import { BACKUP_MESSAGES } from './backup';
import { BACKUP_FAILURES_MESSAGES } from './backup-failures';
import { BANK_MESSAGES } from './bank';
import { BANK_MATCHING_MESSAGES } from './bank-matching';
import { CHECK_MESSAGES } from './check';
import { CLOSING_MESSAGES } from './closing';
import { COLLECTING_MESSAGES } from './collecting';
import { COMMON_MESSAGES } from './common';
import { CRATES_MESSAGES } from './crates';
import { CUSTOMERS_MESSAGES } from './customers';
import { DISPUTES_MESSAGES } from './disputes';
import { DOCUMENTS_MESSAGES } from './documents';
import { ENTRIES_MESSAGES } from './entries';
import { ENTRY_DETAILS_MESSAGES } from './entry-details';
import { EXPENSES_MESSAGES } from './expenses';
import { FILE_PROBLEMS_MESSAGES } from './file-problems';
import { FISH_MESSAGES } from './fish';
import { FORMATS_MESSAGES } from './formats';
import { HOME_MESSAGES } from './home';
import { IMPORT_FILES_MESSAGES } from './import-files';
import { IMPORT_NOTICES_MESSAGES } from './import-notices';
import { IMPORT_PROBLEMS_MESSAGES } from './import-problems';
import { IMPORT_QUESTIONS_MESSAGES } from './import-questions';
import { IMPORT_WIZARD_MESSAGES } from './import-wizard';
import { LICENCE_MESSAGES } from './licence';
import { LOCK_MESSAGES } from './lock';
import { MESSAGES_MESSAGES } from './messages';
import { PRESETS_MESSAGES } from './presets';
import { REPORT_LABELS_MESSAGES } from './report-labels';
import { REPORTS_MESSAGES } from './reports';
import { RESTORE_MESSAGES } from './restore';
import { ROUNDS_MESSAGES } from './rounds';
import { SELLING_MESSAGES } from './selling';
import { SENDING_MESSAGES } from './sending';
import { SETTINGS_MESSAGES } from './settings';
import { VIOLATIONS_MESSAGES } from './violations';

export const ENGLISH_CATALOG = {
  ...ADJUSTMENTS_MESSAGES,
  ...AUDIT_MESSAGES,
  ...BACKUP_MESSAGES,
  ...BACKUP_FAILURES_MESSAGES,
  ...BANK_MESSAGES,
  ...BANK_MATCHING_MESSAGES,
  ...CHECK_MESSAGES,
  ...CLOSING_MESSAGES,
  ...COLLECTING_MESSAGES,
  ...COMMON_MESSAGES,
  ...CRATES_MESSAGES,
  ...CUSTOMERS_MESSAGES,
  ...DISPUTES_MESSAGES,
  ...DOCUMENTS_MESSAGES,
  ...ENTRIES_MESSAGES,
  ...ENTRY_DETAILS_MESSAGES,
  ...EXPENSES_MESSAGES,
  ...FILE_PROBLEMS_MESSAGES,
  ...FISH_MESSAGES,
  ...FORMATS_MESSAGES,
  ...HOME_MESSAGES,
  ...IMPORT_FILES_MESSAGES,
  ...IMPORT_NOTICES_MESSAGES,
  ...IMPORT_PROBLEMS_MESSAGES,
  ...IMPORT_QUESTIONS_MESSAGES,
  ...IMPORT_WIZARD_MESSAGES,
  ...LICENCE_MESSAGES,
  ...LOCK_MESSAGES,
  ...MESSAGES_MESSAGES,
  ...PRESETS_MESSAGES,
  ...REPORT_LABELS_MESSAGES,
  ...REPORTS_MESSAGES,
  ...RESTORE_MESSAGES,
  ...ROUNDS_MESSAGES,
  ...SELLING_MESSAGES,
  ...SENDING_MESSAGES,
  ...SETTINGS_MESSAGES,
  ...VIOLATIONS_MESSAGES,
};
