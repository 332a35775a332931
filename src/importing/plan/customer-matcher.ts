import { BLANK_CUSTOMER_FIELDS, type PartyLink } from '../../books/imports/import-customers';
import type { KnownCustomer } from '../../books/imports/import-queries';
import { getNameKey } from '../records/party';
import type { ExpenseRecord, ImportRecord } from '../records/record';
import { CellError } from '../table/row-error';
import { createCustomerIndex } from './customer-index';
import type { AskQuestion } from './questions';

type PartyRecord = Exclude<ImportRecord, ExpenseRecord>;

export interface CustomerMatcher {
  /** Returns null while a question about the customer is open. A new customer has a negative, provisional id. */
  matchCustomer(record: PartyRecord): KnownCustomer | null;
  /** Call it once `record` is certain to be imported, so that a skipped row creates no customer. */
  acceptMatch(record: PartyRecord, customer: KnownCustomer, filledFields?: PartyLink['filledFields']): void;
  newCustomers: KnownCustomer[];
  links: PartyLink[];
}

function buildNewCustomer(record: PartyRecord): KnownCustomer {
  const { name, phone } = record.party;
  if (name === '') throw new CellError('unknownPhone', 'phone');
  const fields = record.kind === 'customer' ? record.fields : { ...BLANK_CUSTOMER_FIELDS, name, phone };
  const history = { aliases: [], createdBy: null, openingDate: null, openingAmount: null, firstEntryDate: null };
  return { ...fields, ...history, id: -record.rows[0].rowNumber };
}

function hasName(customer: KnownCustomer, name: string): boolean {
  return [customer, ...customer.aliases].some((alias) => getNameKey(alias.name) === getNameKey(name));
}

/** `importedParties` holds the customer ids that party keys stood for in earlier imports. */
export function createCustomerMatcher(
  customers: readonly KnownCustomer[],
  importedParties: ReadonlyMap<string, number>,
  askQuestion: AskQuestion,
): CustomerMatcher {
  const index = createCustomerIndex(customers);
  const acceptedByParty = new Map<string, KnownCustomer>();
  const acceptedIds = new Set<number>();
  const newCustomers: KnownCustomer[] = [];
  const links: PartyLink[] = [];

  /** Two rows of one customer list cannot become one customer: only one of their balances could be kept. */
  function isAvailable(record: PartyRecord, customer: KnownCustomer): boolean {
    return record.kind !== 'customer' || !acceptedIds.has(customer.id);
  }

  function askWhichCustomer(
    record: PartyRecord,
    code: 'sameName' | 'samePhone' | 'similarName',
    candidates: KnownCustomer[],
  ): KnownCustomer | null {
    const { party } = record;
    // Each bill of "Ravi" can belong to either Ravi, and each row of a customer list is its own question.
    const isPerRow = record.kind === 'customer' || (code === 'sameName' && party.phone === null);
    const selectable = candidates.filter((customer) => isAvailable(record, customer));
    const answer = askQuestion(record, { code, party, candidates, selectable }, isPerRow ? undefined : party.key);
    return answer === 'newCustomer' ? buildNewCustomer(record) : (selectable.find(({ id }) => id === answer) ?? null);
  }

  function matchCustomer(record: PartyRecord): KnownCustomer | null {
    const { name, phone, key } = record.party;
    const accepted = acceptedByParty.get(key);
    if (accepted) return record.kind === 'customer' ? askWhichCustomer(record, 'sameName', [accepted]) : accepted;

    const samePhone = index.listByPhone(phone);
    const sameName = index.listByName(name);
    const exact =
      samePhone.length > 0
        ? samePhone.filter((customer) => name === '' || hasName(customer, name))
        : sameName.filter((customer) => phone === null || customer.phone === null);
    if (exact.length > 1) return askWhichCustomer(record, 'sameName', exact);

    const match = exact[0] ?? index.findById(importedParties.get(key));
    if (match) return isAvailable(record, match) ? match : askWhichCustomer(record, 'sameName', [match]);
    if (samePhone.length > 0) return askWhichCustomer(record, 'samePhone', [...samePhone, ...sameName]);
    if (sameName.length > 0) return askWhichCustomer(record, 'sameName', sameName);
    const similar = index.listSimilar(name).filter((customer) => isAvailable(record, customer));
    return similar.length > 0 ? askWhichCustomer(record, 'similarName', similar) : buildNewCustomer(record);
  }

  function acceptMatch(
    { party }: PartyRecord,
    customer: KnownCustomer,
    filledFields: PartyLink['filledFields'] = null,
  ): void {
    if (acceptedByParty.get(party.key) === customer) return;
    acceptedIds.add(customer.id);
    if (!index.findById(customer.id)) {
      index.addCustomer(customer);
      newCustomers.push(customer);
    }
    const isAmbiguous = party.phone === null && index.listByName(party.name).length > 1;
    if (!isAmbiguous) acceptedByParty.set(party.key, customer);
    if (filledFields || (!isAmbiguous && importedParties.get(party.key) !== customer.id)) {
      links.push({ partyKey: party.key, customerId: customer.id, filledFields });
    }
  }

  return { matchCustomer, acceptMatch, newCustomers, links };
}
