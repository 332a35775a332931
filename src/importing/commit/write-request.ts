import type { ProgressListener } from '../../lib/progress';
import type { ImportRecord } from '../records/record';

/** An accepted record with the ids under which it is stored. */
export interface StoredRecord<Value = ImportRecord> {
  id: number;
  record: Value;
  /** Both are 0 for an expense. */
  customerId: number;
  creditDays: number;
}

export interface WriteRequest<Value> {
  importId: number;
  /** In date order. */
  records: StoredRecord<Value>[];
  onProgress: ProgressListener | undefined;
}
