import type { Customer } from '../../books/tables';
import { formatPhoneNumber } from '../../domain/phone-number';
import { joinDetails } from '../../text/format-text';

export function describeContact({ area, phone }: Pick<Customer, 'area' | 'phone'>): string {
  return joinDetails(area, phone !== null && formatPhoneNumber(phone));
}
