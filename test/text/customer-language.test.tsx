import { screen } from '@testing-library/react-native';
import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { LANGUAGE_SETTING } from '../../src/books/business/language';
import { setMessageSettings } from '../../src/books/customers/customer-store';
import { raiseDispute } from '../../src/books/disputes/dispute-commands';
import { recordWaitingBill } from '../../src/books/sales/waiting-commands';
import type { Business } from '../../src/domain/business';
import type { Language } from '../../src/domain/languages';
import { getStatementMonth } from '../../src/domain/messages';
import { encodePreset } from '../../src/domain/presets';
import { createTranslatorSource } from '../../src/text/languages';
import { createOfficeApp } from '../office/office-app';
import { readMessage } from '../sending/read-message';
import { pressControl } from '../support/render-app';
import { buildUnpricedLine, TODAY } from '../support/test-books';

const getTranslator = createTranslatorSource();

async function createApp(language: Language | null, business?: Partial<Business>) {
  const app = await createOfficeApp({ upiId: 'example@bank', tracksCrates: true, ...business });
  const { books, customerId } = app;
  await books.write(setMessageSettings, customerId, { phone: null, channel: null, language });
  const lines = [{ item: encodePreset('seer'), unit: 'kg', quantityThousandths: 2000, rate: 800_00 }];
  const saleId = await app.addSale(customerId, '2026-03-01', 0, {
    lines,
    discount: 100_00,
    crates: { cratesOut: 2, cratesBack: null },
  });
  await books.write(bounceCheque, {
    paymentId: await app.addCheque(customerId, '2026-03-05', 300),
    date: TODAY,
    charge: 50_00,
  });
  await app.addCheque(customerId, TODAY, 200, { waivedAmount: 10_00 });
  await books.write(raiseDispute, { entryId: saleId, reason: 'Short weight' });
  await books.write(recordWaitingBill, { customerId, date: TODAY, lines: [buildUnpricedLine('Seer', 20)] }, null);
  return { ...app, saleId };
}

function listEnglishWords(text: string) {
  return text.replace(/Harbour Fresh Fish|Neela Fish Stall|example@bank|UPI|INR|QR/g, '').match(/[a-z]+/gi) ?? [];
}

function readHtmlText(html: string) {
  return html.replace(/<style>[^]*?<\/style>|<[^>]*>|&#?\w+;/g, ' ');
}

describe('a customer who reads Odia gets no English', () => {
  test('in a statement', async () => {
    const { openRoute, customerId, phone } = await createApp('or');
    await openRoute('Statement', { customerId });
    await pressControl('Export PDF');
    expect(listEnglishWords(readHtmlText(phone.sharing.pdfs[0].html))).toEqual([]);
  });

  test('in a bill or its slip', async () => {
    const { openRoute, saleId, phone } = await createApp('or');
    await openRoute('Entry', { entryId: saleId });
    await pressControl('Export PDF');
    await pressControl('Send slip');
    expect(listEnglishWords(readHtmlText(phone.sharing.pdfs[0].html) + phone.sharing.texts[0])).toEqual([]);
  });

  test.each(['reminder', 'balance', 'statement'])('in a %s message', async (kind) => {
    const { books, customerId } = await createApp('or');
    const subject = { kind, customerId, range: getStatementMonth(TODAY) };
    expect(listEnglishWords(await readMessage(books, subject, getTranslator('or')))).toEqual([]);
  });

  test('in their own view, with a bill open', async () => {
    const { openRoute, customerId } = await createApp('or');
    await openRoute('Ledger', { customerId });
    await pressControl('Show to customer');
    await pressControl(new RegExp(`^${getTranslator('or')('entryTitles.bill', { number: '1' })}`));
    await screen.findByText(getTranslator('or')('entry.fields.subtotal'));
    const texts = screen.getAllByText(/./, { includeHiddenElements: true }).flatMap(({ children }) => children);
    expect(listEnglishWords(texts.filter((text) => typeof text === 'string').join())).toEqual([]);
  });
});

test.each([
  ['ta', 'kn', 'ta'],
  [null, 'kn', 'kn'],
  [null, null, 'hi'],
])(
  'with %s for the customer and %s for the business, an owner in Hindi sends %s',
  async (language, customerLanguage, expected) => {
    const { openRoute, customerId, phone, books } = await createApp(language, { customerLanguage });
    await books.write(LANGUAGE_SETTING.setValue, 'hi');
    await openRoute('Ledger', { customerId });
    await pressControl(getTranslator('hi')('sending.sendBalance'));
    expect(phone.sharing.texts[0]).toContain(
      getTranslator(expected)('reminder.greeting', { name: 'Neela Fish Stall' }),
    );
  },
);
