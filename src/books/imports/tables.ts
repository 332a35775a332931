import type { Generated } from 'kysely';
import type { Timestamp } from '../../domain/date';

export interface ImportTables {
  importBatch: { id: Generated<number>; fileName: string; importedAt: Timestamp };
}
