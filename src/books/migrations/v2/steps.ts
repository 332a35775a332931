import type { MigrationStep } from '../migration-steps';
import { BANK_MATCH_STEPS } from './bank-matches';
import { CLOSING_STEPS } from './closing';
import { COLLECTING_STEPS } from './collecting';
import { CRATE_STEPS } from './crates';
import { CUSTOMER_STEPS } from './customers';
import { IMPORT_STEPS } from './imports';
import { INDEX_STEPS } from './indexes';
import { MESSAGE_STEPS } from './messages';
import { NAME_KEY_STEPS } from './name-keys';
import { PAID_NOW_STEPS } from './paid-now';
import { ROUND_STEPS } from './rounds';
import { WAITING_BILL_STEPS } from './waiting-bills';

export const V2_STEPS: readonly MigrationStep[] = [
  ...PAID_NOW_STEPS,
  ...WAITING_BILL_STEPS,
  ...NAME_KEY_STEPS,
  ...CUSTOMER_STEPS,
  ...IMPORT_STEPS,
  ...BANK_MATCH_STEPS,
  ...COLLECTING_STEPS,
  ...CLOSING_STEPS,
  ...ROUND_STEPS,
  ...CRATE_STEPS,
  ...MESSAGE_STEPS,
  ...INDEX_STEPS,
];
