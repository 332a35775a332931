import type { Transaction } from '../context';
import type { ColumnMappingTable } from '../import-tables';
import { recordAudit } from '../record-audit';

export function recordMappingChange(tx: Transaction, sheetType: ColumnMappingTable['sheetType']): Promise<void> {
  return recordAudit(tx, { entity: 'business', entityId: null, action: 'edit', after: { columnMapping: sheetType } });
}
