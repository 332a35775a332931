import { getBusiness } from '../books/business/business';
import { findLogo } from '../books/business/logo';
import type { ReadContext } from '../books/context';
import type { Customer } from '../books/tables';
import type { Business, Logo } from '../domain/business';
import { type Currency, getCurrency } from '../domain/currency';
import type { IsoDate } from '../domain/date';
import { formatPhoneNumber } from '../domain/phone-number';
import { joinDetails } from '../text/format-text';
import type { Translator } from '../text/translator';

/** What every exported file says about its sender. */
export interface Letterhead {
  business: Business;
  /** The address on one line, then the phone and tax numbers. Empty lines are omitted. */
  detailLines: string[];
  logo: Logo | null;
  currency: Currency;
  preparedOn: IsoDate;
}

const NO_BREAK_SPACE = '\u00a0';

type PartyDetails = Pick<Business | Customer, 'address' | 'phone' | 'taxNumber'>;

function listDetailLines(t: Translator, { address, phone, taxNumber }: PartyDetails): string[] {
  return [
    (address ?? '').replace(/,?\s*\n\s*/g, ', '),
    joinDetails(
      phone !== null && formatPhoneNumber(phone).replaceAll(' ', NO_BREAK_SPACE),
      taxNumber !== null && t('document.taxNumber', { taxNumber }),
    ),
  ].filter((line) => line !== '');
}

export async function getLetterhead(context: ReadContext, t: Translator): Promise<Letterhead> {
  const business = await getBusiness(context);
  return {
    business,
    detailLines: listDetailLines(t, business),
    logo: await findLogo(context),
    currency: getCurrency(business.currencyCode),
    preparedOn: context.today,
  };
}

/** What a bill or statement prints under the customer's name. The area stands in for a missing address. */
export function describeRecipient(t: Translator, customer: Customer): string {
  return joinDetails(...listDetailLines(t, { ...customer, address: customer.address ?? customer.area }));
}
