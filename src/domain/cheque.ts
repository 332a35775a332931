import type { IsoDate } from './date';

export function isPostDated({ chequeDate }: { chequeDate: IsoDate | null }, today: IsoDate): boolean {
  return chequeDate !== null && chequeDate > today;
}
