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

export async function getLetterhead(context: ReadContext, t: Translator): Promise<Letterhead> {
  const business = await getBusiness(context);
  const { address, phone, taxNumber } = business;
  const detailLines = [
    (address ?? '').replace(/,?\s*\n\s*/g, ', '),
    joinDetails(
      phone !== null && formatPhoneNumber(phone),
      taxNumber !== null && t('document.taxNumber', { taxNumber }),
    ),
  ];
  return {
    business,
    detailLines: detailLines.filter((line) => line !== ''),
    logo: await findLogo(context),
    currency: getCurrency(business.currencyCode),
    preparedOn: context.today,
  };
}

export function describeContact({ area, phone }: Pick<Customer, 'area' | 'phone'>): string {
  return joinDetails(area, phone !== null && formatPhoneNumber(phone));
}
