import type { IsoDate } from '../../domain/date';
import type { ReadContext } from '../context';
import { listPickerCustomers, type PickerCustomer } from '../customers/customer-list';
import { readAll } from '../read-all';
import { listLots, type Lot } from './lots';

/** All that the customer picker shows, in one read. `date` is that of the bills, and defaults to today. */
export async function getPickerData(
  context: ReadContext,
  date: IsoDate | undefined,
): Promise<{ customers: PickerCustomer[]; lots: Lot[] }> {
  const [customers, lots] = await readAll([listPickerCustomers(context), listLots(context, date ?? context.today)]);
  return { customers, lots };
}
