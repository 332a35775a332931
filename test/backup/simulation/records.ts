export const RECORD_TABLES = [
  'entry',
  'crateMove',
  'waitingBill',
  'waitingLine',
  'collectionRound',
  'roundStop',
  'columnMapping',
] as const;

export type TableRows = Record<string, Record<string, unknown>[]>;

/** A kind and a number that no other record has, such as "crateMove 7". It identifies a record in any copy of the books. */
export type RecordKey =
  `${'entry' | 'billCrates' | 'crateMove' | 'waitingBill' | 'round' | 'handover' | 'mapping'} ${string}`;

export function listRecordKeys(tables: TableRows): RecordKey[] {
  const getRows = (table: (typeof RECORD_TABLES)[number]) => tables[table] ?? [];
  const waitingIds = getRows('waitingBill').flatMap(({ id, saleId }) => (saleId === null ? [id] : []));
  const roundIds = getRows('roundStop').map(({ roundId }) => roundId);
  const rounds = getRows('collectionRound').filter(({ id }) => roundIds.includes(id));
  return [
    ...getRows('entry').map(({ amount }): RecordKey => `entry ${Math.abs(Number(amount)) / 100}`),
    ...getRows('entry')
      .filter(({ cratesOut }) => cratesOut !== null)
      .map(({ cratesOut }): RecordKey => `billCrates ${cratesOut}`),
    ...getRows('crateMove').map(({ cratesOut }): RecordKey => `crateMove ${cratesOut}`),
    ...getRows('waitingLine')
      .filter(({ waitingBillId }) => waitingIds.includes(waitingBillId))
      .map(({ quantityThousandths }): RecordKey => `waitingBill ${Number(quantityThousandths) / 1000}`),
    ...rounds.map(({ collector }): RecordKey => `round ${collector}`),
    ...rounds
      .filter(({ handedCash }) => handedCash !== null)
      .map(({ handedCash }): RecordKey => `handover ${Number(handedCash) / 100}`),
    ...getRows('columnMapping')
      .filter(({ sheetType }) => sheetType === 'bank')
      .map(({ headerKey }): RecordKey => `mapping ${String(headerKey).replace(/\D/g, '')}`),
  ];
}

/** The kinds by which the owner compares two sets of books. */
export function isSaleOrPayment(key: RecordKey) {
  return /^(entry|waitingBill) /.test(key);
}

/** The kinds that the status counts as entries. */
export function isCountedAsEntry(key: RecordKey) {
  return isSaleOrPayment(key) || key.startsWith('crateMove ');
}
