import { editCustomer } from '../../src/books/customers/customer-store';
import { createImportBooks, type ImportBooks, listErrors, listQuestionCodes } from './support';

let testBooks: ImportBooks;
beforeEach(async () => {
  testBooks = await createImportBooks();
});

describe('a customer list', () => {
  test('Dr is owed and Cr is an advance', async () => {
    await testBooks.importSheet('customers', ['Party,Opening Balance', 'Ravi,"6,400 Dr"', 'Tara,"6,400 Cr"', '=1+1,']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 6400, Tara: -6400, '=1+1': 0 });
  });

  test.each([
    ['a Dr/Cr column', ['Name,Balance,Dr/Cr', 'Ravi,500,Dr', 'Tara,200,Cr']],
    ['a Dr/Cr column without a header', ['Name,Balance,', 'Ravi,500,Dr', 'Tara,200,Cr']],
    ['Dr and Cr in the headers', ['Name,Balance (Dr),Balance (Cr)', 'Ravi,500,', 'Tara,,200']],
    ['a minus sign', ['Name,Balance', 'Ravi,500', 'Tara,-200']],
    [
      'a header over three rows',
      ['Particulars,Sundry Debtors,', ',Closing Balance,', ',Debit,Credit', 'Ravi,500,', 'Tara,,200'],
    ],
  ])('an advance is recognized from %s', async (_, lines) => {
    await testBooks.importSheet('customers', lines);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 500, Tara: -200 });
  });

  test.each([
    ['a trial balance', ['Name,Opening Balance,Debit,Credit,Closing Balance', 'Ravi,100,600,200,500']],
    ['ages of the debt', ['Name,0-30,31-60,Total', 'Ravi,400,100,500']],
    ['what was bought and paid', ['Name,Old balance,Sales,Received', 'Ravi,100,600,200']],
    ['a contact person', ['Name,Contact,Balance', 'Ravi,Mr Kumar,500']],
    ['0 for a missing phone', ['Name,Phone,Balance', 'Ravi,0,500']],
    ['a footer', ['Name,Balance', 'Ravi,500', 'Generated on 05/03/2026', 'Page 1 of 1']],
  ])('%s changes neither the customers nor the balance', async (_, lines) => {
    await testBooks.importSheet('customers', lines);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 500 });
  });

  test('terms of 0 stay 0, and blank terms are 7 days', async () => {
    await testBooks.importSheet('customers', ['Name,Terms', 'Ravi,0', 'Tara,', 'Usha,Net 15']);
    expect(await testBooks.listRows('customer')).toMatchObject([
      { creditDays: 0 },
      { creditDays: 7 },
      { creditDays: 15 },
    ]);
  });

  test('the title gives the date of the balances', async () => {
    await testBooks.importSheet('customers', ['Party list as on 01/03/2026', 'Name,Balance', 'Ravi,500']);
    expect(await testBooks.listRows('entry')).toMatchObject([{ date: '2026-03-01' }]);
  });

  test("a balance is due after the customer's credit days, unless the sheet says since when", async () => {
    await testBooks.importSheet('customers', [
      'As on 01/03/2026',
      'Name,Days,Balance,Since',
      'Ravi,15,500,',
      'Tara,15,300,20/02/2026',
    ]);
    expect(await testBooks.listRows('entry')).toMatchObject([{ dueDate: '2026-03-16' }, { dueDate: '2026-02-20' }]);
  });

  test.each(['no phone', 'not known', 'नहीं है'])(
    'a phone of "%s" keeps the customer and their balance',
    async (cell) => {
      await testBooks.importSheet('customers', ['Name,Phone,Balance', 'Tara,9000012345,20', `Ravi,${cell},500`]);
      expect(await testBooks.getBalances()).toEqual({ Tara: 20, Ravi: 500 });
    },
  );

  test.each([
    ['says so', ['Name,Balance', 'Beach route,', 'Ravi,500', 'Town route,', 'Tara,20'], ['Beach route', 'Town route']],
    ['has no serial number', ['No,Name,Balance', ',Vypin,', '1,Ravi,500', ',Aluva,', '2,Tara,20'], ['Vypin', 'Aluva']],
  ])('a heading that %s becomes the area of the customers below it', async (_, lines, areas) => {
    await testBooks.importSheet('customers', lines);
    expect(await testBooks.listRows('customer')).toMatchObject(areas.map((area) => ({ area })));
  });

  test('a name alone that may be a heading is asked about', async () => {
    const plan = await testBooks.importSheet('customers', ['Name,Balance', 'Vypin,', 'Ravi,500', 'Aluva,', 'Tara,20']);
    expect(listQuestionCodes(plan)).toEqual(['possibleHeading', 'possibleHeading']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 500, Tara: 20 });
  });

  test('a last row that is the sum of the others is asked about, whatever its label', async () => {
    const plan = await testBooks.importSheet('customers', ['Name,Balance', 'Ravi,500', 'Tara,20', 'Zorvu,520']);
    expect(listQuestionCodes(plan)).toEqual(['possibleTotal']);
  });

  test("a customer keeps the sheet's number if it is free, and otherwise gets the next", async () => {
    await testBooks.addCustomer('Neela');
    await testBooks.importSheet('customers', ['Customer No,Name', '1,Ravi', '2,Tara', '40,Usha']);
    expect((await testBooks.listRows('customer')).map((row) => row.customerNumber)).toEqual([1, 3, 2, 40]);
  });

  test('an address and a tax number are read', async () => {
    await testBooks.importSheet('customers', ['Name,Billing Address,GSTIN', 'Ravi,4 Pier Road,32ABCDE1234F1Z5']);
    expect(await testBooks.listRows('customer')).toMatchObject([
      { address: '4 Pier Road', taxNumber: '32ABCDE1234F1Z5' },
    ]);
  });

  test('errors name the row, the column and the cause', async () => {
    const lines = ['Parties', '', 'Party,Mobile,Days', ',9000012345,7', 'Ravi,9.19E+11,7', 'Tara,#REF!,7', 'Usha,,200'];
    expect(listErrors(await testBooks.importSheet('customers', lines))).toEqual([
      'Row 4, Party: The cell is empty.',
      'Row 5, Mobile: “9.19E+11” has lost its last digits. Set the column to Text and type it again.',
      'Row 6, Mobile: “#REF!” is a spreadsheet error. Type the value itself.',
      'Row 7, Days: “200”: Type a whole number from 0 to 180.',
    ]);
  });

  test('a balance of n/a is an error, not 0', async () => {
    const plan = await testBooks.importSheet('customers', ['Name,Phone,Balance', 'Ravi,N/A,n/a']);
    expect(listErrors(plan)).toEqual([expect.stringContaining('Row 2, Balance')]);
  });

  test('it fills in blank fields of an existing customer and overwrites none', async () => {
    await testBooks.addCustomer('Ravi', { area: 'Beach' });
    await testBooks.importSheet('customers', ['Name,Phone,Area,Days', 'ravi,9000012345,Market,30']);
    expect(await testBooks.listRows('customer')).toMatchObject([
      { phone: '+919000012345', area: 'Beach', creditDays: 7 },
    ]);
  });

  test('a second, different opening balance is asked about', async () => {
    await testBooks.importSheet('customers', ['Name,Balance', 'Ravi,500']);
    const plan = await testBooks.importSheet('customers', ['Name,Balance', 'Ravi,700']);
    expect(listQuestionCodes(plan)).toEqual(['otherOpening']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 500 });
  });

  test.each([
    ['sameName', ['Ravi,9000012345', 'Ravi,9000012346']],
    ['sameName', ['Ravi,', 'RAVI,']],
    ['samePhone', ['Ravi,9000012345', 'Tara,9000012345']],
  ])('a %s conflict between %j is asked, never merged', async (code, rows) => {
    const plan = await testBooks.importSheet('customers', ['Name,Phone', ...rows]);
    expect(plan.questions).toMatchObject([{ detail: { code }, choices: ['newCustomer', 'skip'], answer: null }]);
  });
});

describe('matching the customer of a payment', () => {
  const buildSheet = (...parties: string[]) => [
    'Customer,Phone,Date,Amount',
    ...parties.map((party) => `${party},2026-04-01,500`),
  ];

  test('a name matches whatever its case, spacing and Unicode form', async () => {
    await testBooks.addCustomer('René Sea Foods');
    await testBooks.importSheet('payments', buildSheet(' RENE\u0301  SEAFOODS ,'));
    expect(await testBooks.getBalances()).toEqual({ 'René Sea Foods': -500 });
  });

  test('the phone tells two customers of one name apart', async () => {
    await testBooks.addCustomer('Ravi', { phone: '9000012345' });
    const secondId = await testBooks.addCustomer('Ravi', { phone: '9000012346' });
    await testBooks.importSheet('payments', buildSheet('Ravi,090000 12346'));
    expect(await testBooks.getBalance(secondId)).toBe(-500);
  });

  test('a phone alone finds the customer', async () => {
    await testBooks.addCustomer('Ravi', { phone: '9000012345' });
    await testBooks.importSheet('payments', buildSheet(',9000012345'));
    expect(await testBooks.getBalances()).toEqual({ Ravi: -500 });
  });

  test('each row that could be either of two customers is asked about', async () => {
    await testBooks.addCustomer('Ravi');
    await testBooks.addCustomer('Ravi');
    expect(listQuestionCodes(await testBooks.importSheet('payments', buildSheet('Ravi,', 'Ravi,')))).toEqual([
      'sameName',
      'sameName',
    ]);
    expect(await testBooks.listRows('entry')).toHaveLength(0);
  });

  test('a near match is only suggested', async () => {
    await testBooks.addCustomer('Neela Fish Stall');
    expect(listQuestionCodes(await testBooks.importSheet('payments', buildSheet('Nila Fish,')))).toEqual([
      'similarName',
    ]);
    expect(await testBooks.getBalances()).toEqual({ 'Neela Fish Stall': 0, 'Nila Fish': -500 });
  });

  test('an accepted near match goes to the existing customer', async () => {
    const customerId = await testBooks.addCustomer('Neela Fish Stall');
    await testBooks.importSheet('payments', buildSheet('Nila Fish,', 'Nila Fish,'), { answer: customerId });
    expect(await testBooks.getBalances()).toEqual({ 'Neela Fish Stall': -1000 });
  });

  test("the sheet's name still finds a customer who was renamed since", async () => {
    await testBooks.importSheet('payments', buildSheet('Ravi,'));
    await testBooks.books.write(editCustomer, 1, { name: 'Beach Stall' });
    await testBooks.importSheet('payments', buildSheet('Ravi,', 'Ravi,'));
    expect(await testBooks.getBalances()).toEqual({ 'Beach Stall': -1000 });
  });
});

describe('an opening balance and the history behind it', () => {
  const CUSTOMERS = ['Name,Balance,As on', 'Ravi,6000,2026-04-01'];
  const SALES = ['Date,Customer,Amount', '2026-03-05,Ravi,4000', '2026-03-06,Ravi,2000'];

  test('earlier sales that come second are asked about once', async () => {
    await testBooks.importSheet('customers', CUSTOMERS);
    expect(listQuestionCodes(await testBooks.importSheet('sales', SALES))).toEqual(['beforeOpening']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 6000 });
  });

  test('a balance that comes second is asked about', async () => {
    await testBooks.importSheet('sales', SALES);
    expect(listQuestionCodes(await testBooks.importSheet('customers', CUSTOMERS))).toEqual(['afterEntries']);
    expect(await testBooks.getBalances()).toEqual({ Ravi: 6000 });
  });

  test('both count if the owner says so', async () => {
    await testBooks.importSheet('customers', CUSTOMERS);
    await testBooks.importSheet('sales', SALES, { answer: 'import' });
    expect(await testBooks.getBalances()).toEqual({ Ravi: 12000 });
  });
});
