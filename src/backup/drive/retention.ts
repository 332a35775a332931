import { countDaysBetween, getLocalDate, type IsoDate } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import type { DriveBackup } from './drive-backups';

/** Any Monday would do: weeks are counted from it. */
const FIRST_MONDAY = '2001-01-01';
const MONTHLY_COUNT = 6;

type GetPeriod = (date: IsoDate) => string | number;

const getMonth: GetPeriod = (date) => date.slice(0, 'YYYY-MM'.length);

/** Each rule keeps the last backup of `count` periods, not counting those that an earlier rule keeps. */
const RULES: { count: number; getPeriod: GetPeriod }[] = [
  { count: 7, getPeriod: (date) => date },
  { count: 4, getPeriod: (date) => Math.floor(countDaysBetween(FIRST_MONDAY, date) / 7) },
  { count: MONTHLY_COUNT, getPeriod: getMonth },
];

/** Only periods with a backup count, so neither a long holiday nor a wrong clock expires the others. */
function groupByPeriod(backups: readonly DriveBackup[], getPeriod: GetPeriod): DriveBackup[][] {
  return [...groupBy(backups, ({ createdAt }) => getPeriod(getLocalDate(createdAt))).values()];
}

/** The last backup before a restore can hold entries that no later one does. */
function listLastBeforeRestores(backups: readonly DriveBackup[]): DriveBackup[] {
  const recentBackups = groupByPeriod(backups, getMonth)
    .slice(0, 1 + MONTHLY_COUNT)
    .flat();
  return backups.filter(
    (backup, index) => backup.restoreCount !== backups[index - 1]?.restoreCount && recentBackups.includes(backup),
  );
}

function selectRetainedBackups(backups: readonly DriveBackup[]): Set<DriveBackup> {
  const retained = new Set(backups.slice(0, 1));
  for (const { count, getPeriod } of RULES) {
    const lastOfEachPeriod = groupByPeriod(backups, getPeriod).flatMap((group) => group.slice(0, 1));
    const additions = lastOfEachPeriod.filter((backup) => !retained.has(backup)).slice(0, count);
    for (const backup of additions) retained.add(backup);
  }
  const newestConsistent = backups.filter(({ isConsistent }) => isConsistent).slice(0, 1);
  return new Set([...retained, ...newestConsistent, ...listLastBeforeRestores(backups)]);
}

/**
 * Returns the backup that the next upload replaces, or undefined for a new file. `ownBackups` is newest first.
 * Only a backup that has already expired is replaced, so a failed upload costs none of those retained.
 */
export function chooseBackupToReplace(
  ownBackups: readonly DriveBackup[],
  { restoreCount, verifiedChecksum }: { restoreCount: number; verifiedChecksum: string | undefined },
): DriveBackup | undefined {
  const isFirstAfterRestore = ownBackups[0]?.restoreCount !== restoreCount;
  if (isFirstAfterRestore) return undefined;

  const retained = selectRetainedBackups(ownBackups.filter(({ isIntact }) => isIntact));
  const expired = ownBackups.filter((backup) => !retained.has(backup) && backup.checksum !== verifiedChecksum);
  return expired.findLast(({ isIntact }) => !isIntact) ?? expired.at(-1);
}
