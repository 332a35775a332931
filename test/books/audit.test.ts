import type { AuditEntry } from '../../src/books/tables';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON } from './account-fixture';

let fixture: AccountFixture;
let chequeId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  chequeId = await fixture.addCheque(fixture.customerId, TODAY, 500);
});

async function getLastAuditEntry() {
  const [entry] = await fixture.driver.query<AuditEntry>('SELECT * FROM audit ORDER BY id DESC LIMIT 1');
  return entry;
}

test('an edit records its time, its reason and only the fields that changed', async () => {
  await fixture.editPayment(chequeId, 400);
  expect(await getLastAuditEntry()).toMatchObject({
    at: fixture.clock.getTime(),
    entity: 'payment',
    entityId: chequeId,
    action: 'edit',
    before: '{"amount":-50000}',
    after: '{"amount":-40000}',
    reason: REASON,
  });
});

test('a void records before and after', async () => {
  await fixture.voidEntry(chequeId);
  expect(await getLastAuditEntry()).toMatchObject({
    action: 'void',
    before: '{"voidReason":null}',
    after: `{"voidReason":"${REASON}"}`,
  });
});

test('a bounce is recorded against its cheque', async () => {
  await fixture.bounceCheque(chequeId, TODAY);
  expect(await getLastAuditEntry()).toMatchObject({ entity: 'payment', entityId: chequeId, action: 'bounce' });
});

test('the database rejects a change to an audit entry', async () => {
  await expect(fixture.driver.query(`UPDATE audit SET reason = 'Changed'`)).rejects.toMatchObject({
    message: expect.stringContaining('immutable'),
  });
});
