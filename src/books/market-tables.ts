import type { Generated, Selectable } from 'kysely';
import type { CrateCounts } from '../domain/crates';
import type { IsoDate, Timestamp } from '../domain/date';
import type { MessageSubject } from '../domain/messages';
import type { Money } from '../domain/money';

export const CRATE_MOVE_KINDS = ['exchange', 'opening', 'loss'] as const;

/** Crates that change hands without a bill or payment. An `opening` counts as out, and a `loss` as back. */
interface CrateMoveTable extends CrateCounts {
  id: Generated<number>;
  customerId: number;
  kind: (typeof CRATE_MOVE_KINDS)[number];
  date: IsoDate;
  /** The charge for lost crates. */
  chargeId: number | null;
  roundId: number | null;
  voidReason: string | null;
  createdAt: Timestamp;
}

/** It is open until it has `handedCash`, which saving sets, or a `dropReason`. */
interface CollectionRoundTable {
  id: Generated<number>;
  date: IsoDate;
  collector: string;
  /** The highest entry id when the round was made. */
  lastEntryId: number;
  handedCash: Money | null;
  dropReason: string | null;
  createdAt: Timestamp;
}

/** One row of a round, with the figures that the customer had when it was made. */
export interface RoundStopRow {
  roundId: number;
  stopNumber: number;
  customerId: number;
  area: string | null;
  /** 1 for a customer who was not on the sheet that went out. */
  isAdded: 0 | 1;
  overdueAmount: Money;
  /** Due up to the round's date, so it includes `overdueAmount`. */
  dueAmount: Money;
  balance: Money;
}

/** A message that was handed to another app, which does not report whether it was sent. */
interface OpenedMessageTable {
  id: Generated<number>;
  customerId: number;
  kind: MessageSubject['kind'];
  /** The day on which it was opened or, for a statement, the last day that it covers. */
  date: IsoDate;
  entryId: number | null;
  waitingBillId: number | null;
  openedAt: Timestamp;
}

export interface MarketTables {
  crateMove: CrateMoveTable;
  collectionRound: CollectionRoundTable;
  roundStop: RoundStopRow;
  openedMessage: OpenedMessageTable;
}

export type CrateMove = Selectable<CrateMoveTable>;
export type CollectionRound = Selectable<CollectionRoundTable>;
