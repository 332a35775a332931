import { type Business, parseUpiId } from '../../domain/business';
import { followCountry, getCurrency } from '../../domain/currency';
import { parsePhoneNumber } from '../../domain/phone-number';
import type { Unit } from '../../domain/quantity';
import { parseNote, parseOptionalText, parseRequiredText } from '../../domain/strings';
import { applyUnitChange, type UnitChange } from '../../domain/units';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import { recordAudit } from '../record-audit';
import type { Tables } from '../tables';

export const DEFAULT_BUSINESS: Business = {
  name: '',
  phone: null,
  country: 'IN',
  address: null,
  taxNumber: null,
  upiId: null,
  useFor: 'wholesale',
  currencyCode: 'INR',
  units: ['kg'],
  rounding: 0,
  theme: 'system',
  tracksCrates: false,
  customerLanguage: null,
  reminderLine: null,
};

/** Returns null until onboarding is complete. */
export async function findBusiness({ driver }: ReadContext): Promise<Business | null> {
  const [row] = await driver.query<Tables['business']>('SELECT * FROM business');
  if (!row) return null;
  const { id, units, ...fields } = row;
  return { ...fields, units: JSON.parse(units) as Unit[], tracksCrates: fields.tracksCrates === 1 };
}

export async function getBusiness(context: ReadContext): Promise<Business> {
  const business = await findBusiness(context);
  if (!business) throw new Error('The business table is empty: call saveBusiness first');
  return business;
}

export async function hasStoredAmounts({ driver }: ReadContext): Promise<boolean> {
  const rows = await driver.query(`
    SELECT 1 FROM entry UNION ALL SELECT 1 FROM expense UNION ALL SELECT 1 FROM dayClose
    UNION ALL SELECT 1 FROM waitingBill UNION ALL SELECT 1 FROM customer WHERE creditLimit IS NOT NULL LIMIT 1`);
  return rows.length > 0;
}

function parseBusiness(input: Business): Business {
  if (input.units.length === 0) throw new RuleError({ code: 'unitRequired' }, 'units');
  return {
    ...input,
    name: parseRequiredText(input.name, 'name'),
    phone: parsePhoneNumber(input.phone ?? '', input.country),
    address: parseNote(input.address, 'address'),
    taxNumber: parseOptionalText(input.taxNumber, 'taxNumber'),
    upiId: parseUpiId(input.upiId),
    reminderLine: parseOptionalText(input.reminderLine, 'reminderLine'),
  };
}

/** Applies `changes` to the business or, on the first call, to `DEFAULT_BUSINESS`. */
export async function saveBusiness(tx: Transaction, changes: Partial<Business>): Promise<void> {
  const before = (await findBusiness(tx)) ?? undefined;
  const base = before ?? DEFAULT_BUSINESS;
  const { country = base.country } = changes;
  const canFollowCountry = country !== base.country && !(await hasStoredAmounts(tx));
  const currencyCode = canFollowCountry ? followCountry(base.currencyCode, base.country, country) : base.currencyCode;
  const after = parseBusiness({ ...base, currencyCode, ...changes });
  if (JSON.stringify(before) === JSON.stringify(after)) return;

  const decimalsDiffer = getCurrency(base.currencyCode).decimals !== getCurrency(after.currencyCode).decimals;
  if (decimalsDiffer && (await hasStoredAmounts(tx))) {
    throw new RuleError({ code: 'currencyDecimalsDiffer' }, 'currencyCode');
  }

  await tx.db
    .replaceInto('business')
    .values({ ...after, id: 1, units: JSON.stringify(after.units), tracksCrates: Number(after.tracksCrates) })
    .execute();
  await recordAudit(tx, { entity: 'business', entityId: null, action: before ? 'edit' : 'create', before, after });
}

export async function changeUnit(tx: Transaction, change: UnitChange): Promise<void> {
  await saveBusiness(tx, { units: applyUnitChange((await getBusiness(tx)).units, change) });
}
