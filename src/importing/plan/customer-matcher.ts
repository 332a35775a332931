import { isCashSale } from '../../books/imports/import-content';
import { BLANK_CUSTOMER_FIELDS, type PartyLink } from '../../books/imports/import-customers';
import type { KnownCustomer } from '../../books/imports/import-queries';
import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import { getNameKey, type Party } from '../records/party';
import type { PartyRecord } from '../records/record';
import type { Source } from '../records/source';
import { CellError } from '../table/row-error';
import { createCustomerIndex, type CustomerIndex } from './customer-index';
import type { AskQuestion } from './questions';

export interface CustomerMatcher extends Pick<CustomerIndex, 'findById'> {
  /** Returns the customer that a party key stood for in an earlier import. */
  findImported(partyKey: string): KnownCustomer | undefined;
  /** Returns the one customer who is certainly `party`, without asking or creating any. */
  findCertain(party: Party): KnownCustomer | undefined;
  /** Returns null while a question about the customer is open. A new customer has a negative, provisional id. */
  matchCustomer(record: PartyRecord, source: Source): KnownCustomer | null;
  /** Call it once `record` is certain to be imported, so that a skipped row creates no customer. */
  acceptMatch(
    record: Pick<PartyRecord, 'kind' | 'party'>,
    customer: KnownCustomer,
    filledFields?: PartyLink['filledFields'],
  ): void;
  /** Lets the next customer list name the same customers again. */
  finishList(): void;
  newCustomers: KnownCustomer[];
  listLinks(): PartyLink[];
}

/** More than a sheet has rows. */
const IDS_PER_SHEET = 2 ** 24;

const EMPTY_ACCOUNT = {
  aliases: [],
  createdBy: null,
  balance: 0,
  writtenOffAmount: 0,
  openingId: null,
  openingDate: null,
  openingAmount: null,
  firstEntryDate: null,
};
const CASH_ACCOUNT: KnownCustomer = {
  ...BLANK_CUSTOMER_FIELDS,
  ...EMPTY_ACCOUNT,
  id: CASH_ACCOUNT_ID,
  name: '',
  customerNumber: null,
  creditDays: 0,
};

function hasName(customer: KnownCustomer, name: string): boolean {
  return [customer, ...customer.aliases].some((alias) => getNameKey(alias.name) === getNameKey(name));
}

/** `importedParties` holds the customer ids that party keys stood for in earlier imports. */
export function createCustomerMatcher(
  customers: readonly KnownCustomer[],
  importedParties: ReadonlyMap<string, number>,
  { sources, askQuestion }: { sources: readonly Source[]; askQuestion: AskQuestion },
): CustomerMatcher {
  const index = createCustomerIndex(customers);
  const acceptedByParty = new Map<string, KnownCustomer>();
  const listedIds = new Set<number>();
  const newCustomers: KnownCustomer[] = [];
  const links = new Map<string, PartyLink>();

  /** The id depends only on the row, so that an answer which names it stays valid. */
  function buildNewCustomer(record: PartyRecord, source: Source): KnownCustomer {
    const { name, phone } = record.party;
    if (name === '') throw new CellError('unknownPhone', 'phone');
    const isListed = record.kind === 'customer';
    return {
      ...(isListed ? record.fields : { ...BLANK_CUSTOMER_FIELDS, name, phone }),
      ...EMPTY_ACCOUNT,
      customerNumber: isListed ? record.customerNumber : null,
      id: -(sources.indexOf(source) * IDS_PER_SHEET + record.rows[0].rowNumber),
    };
  }

  /** Two rows of one customer list cannot become one customer: only one of their balances could be kept. */
  function isAvailable(record: PartyRecord, customer: KnownCustomer): boolean {
    return record.kind !== 'customer' || !listedIds.has(customer.id);
  }

  function listExactMatches({ name, phone }: Party): KnownCustomer[] {
    const samePhone = index.listByPhone(phone);
    return samePhone.length > 0
      ? samePhone.filter((customer) => name === '' || hasName(customer, name))
      : index.listByName(name).filter((customer) => phone === null || customer.phone === null);
  }

  const findImported = (partyKey: string): KnownCustomer | undefined => index.findById(importedParties.get(partyKey));

  function matchCustomer(record: PartyRecord, source: Source): KnownCustomer | null {
    if (isCashSale(record)) return CASH_ACCOUNT;
    const { party } = record;
    const accepted = acceptedByParty.get(party.key);
    if (accepted && isAvailable(record, accepted)) return accepted;

    function askWhichCustomer(
      code: 'sameName' | 'samePhone' | 'similarName',
      candidates: KnownCustomer[],
    ): KnownCustomer | null {
      // Each bill of "Ravi" can belong to either Ravi, and each row of a customer list is its own question.
      const isPerRow = record.kind === 'customer' || (code === 'sameName' && party.phone === null);
      const selectable = candidates.filter((customer) => isAvailable(record, customer));
      const answer = askQuestion(
        { source, rows: record.rows },
        { code, party, candidates, selectable },
        isPerRow ? undefined : party.key,
      );
      return answer === 'newCustomer'
        ? buildNewCustomer(record, source)
        : (selectable.find(({ id }) => id === answer) ?? null);
    }

    const exact = accepted ? [accepted] : listExactMatches(party);
    if (exact.length > 1) return askWhichCustomer('sameName', exact);
    const match = exact[0] ?? findImported(party.key);
    if (match) return isAvailable(record, match) ? match : askWhichCustomer('sameName', [match]);

    const samePhone = index.listByPhone(party.phone);
    const sameName = index.listByName(party.name);
    if (samePhone.length > 0) return askWhichCustomer('samePhone', [...samePhone, ...sameName]);
    if (sameName.length > 0) return askWhichCustomer('sameName', sameName);
    const similar = index.listSimilar(party.name).filter((customer) => isAvailable(record, customer));
    return similar.length > 0 ? askWhichCustomer('similarName', similar) : buildNewCustomer(record, source);
  }

  function acceptMatch(
    { kind, party }: Pick<PartyRecord, 'kind' | 'party'>,
    customer: KnownCustomer,
    filledFields: PartyLink['filledFields'] = null,
  ): void {
    if (customer === CASH_ACCOUNT) return;
    if (kind === 'customer') listedIds.add(customer.id);
    if (acceptedByParty.get(party.key) === customer && !filledFields) return;
    if (!index.findById(customer.id)) {
      index.addCustomer(customer);
      newCustomers.push(customer);
    }
    const isAmbiguous = party.phone === null && index.listByName(party.name).length > 1;
    if (!isAmbiguous) acceptedByParty.set(party.key, customer);
    if (filledFields || (!isAmbiguous && importedParties.get(party.key) !== customer.id)) {
      const linkKey = `${customer.id} ${party.key}`;
      const allFields = filledFields && { ...filledFields, ...links.get(linkKey)?.filledFields };
      links.set(linkKey, { partyKey: party.key, customerId: customer.id, filledFields: allFields });
    }
  }

  function findCertain(party: Party): KnownCustomer | undefined {
    const [match, rival] = listExactMatches(party);
    return acceptedByParty.get(party.key) ?? (rival ? undefined : (match ?? findImported(party.key)));
  }

  return {
    findById: index.findById,
    findImported,
    findCertain,
    matchCustomer,
    acceptMatch,
    finishList: () => listedIds.clear(),
    newCustomers,
    listLinks: () => [...links.values()],
  };
}
