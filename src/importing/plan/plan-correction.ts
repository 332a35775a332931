// Asks about each record that a later version of a file has changed or removed, and turns the answers into corrections.

import type { ExistingRecord, KnownCustomer } from '../../books/imports/import-queries';
import { requireOpenDate } from '../../domain/closed-days';
import { UNNAMED_FISH } from '../../domain/presets';
import { getCompactLabelKey } from '../records/party';
import { getBalanceEffect, type ImportRecord } from '../records/record';
import type { Source } from '../records/source';
import { hasColumn } from '../table/layout';
import type { DatedRecord } from './duplicates';
import {
  addCorrectionEffect,
  correctOpening,
  type Outcome,
  planCustomer,
  type Planner,
  planRecord,
} from './plan-record';
import type { Answer, QuotedRecord } from './questions';
import { type DepartedRecord, getTraits } from './revisions';

/** A sheet that names no fish or method gives these identities, and a later reading may find one. */
const UNSTATED_IDENTITIES = ['', getCompactLabelKey(UNNAMED_FISH)];

function findEarlierCustomer(planner: Planner, { existing, partyKey }: DepartedRecord): KnownCustomer | undefined {
  return existing ? planner.findById(existing.customerId) : planner.findImported(partyKey);
}

function quoteExisting(planner: Planner, existing: ExistingRecord): QuotedRecord {
  const name = existing.category ?? planner.findById(existing.customerId)?.name ?? null;
  return { name, date: existing.date, amount: existing.amount };
}

/** Whether the books already agree with the row, because the owner made the same change or only a spelling differs. */
function isAlreadyCorrect(record: DatedRecord, { earlier, existing, identity }: DepartedRecord): boolean {
  const traits = getTraits(record);
  const isAsStored = existing?.date === record.date && existing.amount === record.amount;
  const isAsRead = earlier.date === record.date && getTraits(earlier).amount === traits.amount;
  return (isAsStored || isAsRead) && [traits.identity, ...UNSTATED_IDENTITIES].includes(identity);
}

function replaceRecord(planner: Planner, record: ImportRecord, source: Source, departed: DepartedRecord): Outcome {
  const { earlier, existing } = departed;
  if (!existing || record.kind === 'customer' || record.kind === 'opening') {
    const outcome = planRecord(planner, record, source);
    const earlierCustomer = findEarlierCustomer(planner, departed);
    if (earlierCustomer?.openingAmount === record.amount && outcome !== 'skipped')
      correctOpening(planner, earlierCustomer, 0);
    return outcome;
  }

  requireOpenDate(planner, existing.date);
  requireOpenDate(planner, record.date);
  const customer = record.kind === 'expense' ? null : planner.matchCustomer(record, source);
  if (record.kind !== 'expense') {
    if (!customer) return 'skipped';
    planner.acceptMatch(record, customer);
  }
  planner.corrections.push({ action: 'replace', earlier, record, customer });
  addCorrectionEffect(planner, existing.customerId, -getBalanceEffect(existing));
  addCorrectionEffect(planner, customer?.id, getBalanceEffect(record));
  return 'corrected';
}

function applyAnswer(
  planner: Planner,
  answer: Answer,
  record: ImportRecord,
  source: Source,
  departed: DepartedRecord,
): Outcome {
  if (answer === 'replace') return replaceRecord(planner, record, source, departed);
  if (answer !== 'keepBoth') return 'skipped';
  planner.corrections.push({ action: 'keep', earlier: departed.earlier });
  return planRecord(planner, record, source);
}

/** `partyKeys` are those that the file has. A name that has left it altogether is one question for all of its rows. */
export function planChangedRecord(
  planner: Planner,
  record: ImportRecord,
  source: Source,
  departed: DepartedRecord,
  partyKeys: ReadonlySet<string>,
): Outcome {
  const group = { source, rows: record.rows };
  const earlierCustomer = findEarlierCustomer(planner, departed);
  let customer = record.kind === 'expense' ? undefined : planner.findCertain(record.party);

  if (
    record.kind !== 'expense' &&
    earlierCustomer &&
    customer !== earlierCustomer &&
    !partyKeys.has(departed.partyKey)
  ) {
    const { name: laterName, key } = record.party;
    const detail = { code: 'renamed', earlierName: earlierCustomer.name, laterName, canRename: !customer } as const;
    const answer = planner.askQuestion(group, detail, `${earlierCustomer.id} ${key}`);
    if (answer !== 'rename') return applyAnswer(planner, answer, record, source, departed);
    planner.corrections.push({ action: 'rename', customerId: earlierCustomer.id, name: laterName });
    planner.acceptMatch({ kind: 'opening', party: record.party }, earlierCustomer);
    customer = earlierCustomer;
  }

  const { existing } = departed;
  if (record.kind === 'customer')
    return planCustomer(planner, record, source, hasColumn(source, 'balance', 'oldBalance', 'amount'));
  if (record.kind === 'opening' || !existing) return planRecord(planner, record, source);
  if (customer && customer === earlierCustomer && isAlreadyCorrect(record, departed)) return 'repeated';

  const { kind, date, amount } = record;
  const later = { name: kind === 'expense' ? record.fields.category : record.party.name, date, amount };
  const answer = planner.askQuestion(
    group,
    { code: 'changed', earlier: quoteExisting(planner, existing), later },
    `${kind} ${existing.id}`,
  );
  return applyAnswer(planner, answer, record, source, departed);
}

export function planRemovedRecord(planner: Planner, departed: DepartedRecord): void {
  const { earlier, existing } = departed;
  if (!existing) {
    const customer = findEarlierCustomer(planner, departed);
    const isStanding = customer?.openingId !== null && String(customer?.openingAmount) === getTraits(earlier).amount;
    if (!customer || !isStanding) return;
    const quoted = { name: customer.name, date: customer.openingDate ?? '', amount: customer.openingAmount ?? 0 };
    const answer = planner.askQuestion(
      null,
      { code: 'removed', kind: 'opening', earlier: quoted, canVoid: true },
      `opening ${customer.id}`,
    );
    if (answer === 'void') correctOpening(planner, customer, 0);
    if (answer === 'keep') planner.corrections.push({ action: 'keep', earlier });
    return;
  }

  const { kind, id, customerId, hasTiedEntries } = existing;
  const detail = {
    code: 'removed',
    kind,
    earlier: quoteExisting(planner, existing),
    canVoid: hasTiedEntries !== 1,
  } as const;
  const answer = planner.askQuestion(null, detail, `${kind} ${id}`);
  if (answer === 'void' || answer === 'keep') planner.corrections.push({ action: answer, earlier });
  if (answer === 'void') addCorrectionEffect(planner, customerId, -getBalanceEffect(existing));
}
