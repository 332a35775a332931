import { raiseNextNumbers } from '../../books/business/sequences';
import type { ReadContext, Transaction } from '../../books/context';
import { defineDeviceSetting } from '../../books/device-settings';
import type { SequenceName } from '../../books/tables';
import type { BackupInfo } from '../drive/drive-backups';
import { getNextNumbers } from './carry-over';

interface StoredReview extends BackupInfo {
  /** The restore followed the loss of a database, and of any lock that was in it. */
  isRecovery: boolean;
}

/** Set by a restore's own transaction, so that the owner sees its last step even after a restart. */
export const RESTORE_REVIEW = defineDeviceSetting<StoredReview | null>('restoreReview', null);

export interface RestoreReview extends StoredReview {
  nextNumbers: Record<SequenceName, number>;
}

export async function findRestoreReview(context: ReadContext): Promise<RestoreReview | null> {
  const review = await RESTORE_REVIEW.getValue(context);
  return review && { ...review, nextNumbers: await getNextNumbers(context) };
}

export async function finishRestoreReview(tx: Transaction, nextNumbers: RestoreReview['nextNumbers']): Promise<void> {
  await raiseNextNumbers(tx, nextNumbers);
  await RESTORE_REVIEW.setValue(tx, null);
}
