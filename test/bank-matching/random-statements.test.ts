import fc from 'fast-check';
import { checkBooks } from '../../src/books/check/check-books';
import { buildCredit, buildWithdrawal, createBankBooks } from './support';

const PAYER_NAMES = ['NEELA FISH', 'TIDE HOTEL'];

/** Few amounts, days and customers, so that most payments resemble another. */
const eventArbitrary = fc.record({
  customerIndex: fc.nat(1),
  rupees: fc.constantFrom(500, 700),
  day: fc.integer({ min: 1, max: 5 }),
  kind: fc.constantFrom('transfer', 'cheque', 'returnedCheque'),
  isInBooks: fc.boolean(),
  isNamed: fc.boolean(),
});

test('over overlapping statements, each payment gets the status that its own lines give it', async () => {
  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { minLength: 1, maxLength: 8 }),
    fc.nat(12),
    async (events, cutIndex) => {
      const bank = await createBankBooks();
      const rows: string[] = [];
      const expected: object[] = [];
      for (const [index, { customerIndex, rupees, day, kind, isInBooks, isNamed }] of events.entries()) {
        const payment = { customerId: [bank.neelaId, bank.tideId][customerIndex], day, rupees };
        const name = isNamed ? PAYER_NAMES[customerIndex] : '';
        const reference = kind === 'transfer' ? `60701111000${index}` : `00441${index}`;
        rows.push(
          buildCredit(
            day + 1,
            `${kind === 'transfer' ? 'UPI' : 'CLG'}/${reference}/${name}`,
            'BR 4897691162095',
            rupees,
          ),
        );
        if (kind === 'returnedCheque') rows.push(buildWithdrawal(day + 2, `CHQ RTN/${reference}`, '', rupees));
        if (!isInBooks) continue;
        if (kind === 'transfer') {
          expected.push({ id: await bank.recordTransfer({ ...payment, reference }), confirmedOn: expect.any(String) });
        } else {
          const id = await bank.recordCheque({ ...payment, chequeNumber: reference });
          expected.push({ id, chequeStatus: kind === 'cheque' ? 'cleared' : 'bounced' });
        }
      }
      rows.sort();

      await bank.confirmRows(...rows.slice(0, cutIndex + 1));
      await bank.confirmRows(...rows);

      expect((await bank.listEntries()).filter(({ kind }) => kind === 'payment')).toMatchObject(expected);
      const statuses = await bank.listStatuses(...rows);
      expect(statuses.filter((status) => status === 'unmatched' || status === 'proposed')).toEqual(
        events.filter(({ isInBooks }) => !isInBooks).map(() => 'unmatched'),
      );
      expect(await bank.books.read(checkBooks)).toEqual([]);
      await bank.books.close();
    },
  );
  await fc.assert(property, { seed: 16, numRuns: 25 });
});
