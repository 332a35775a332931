import { type ReactNode, startTransition } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { CustomerListItem, PickerCustomer } from '../../books/customers/customer-list';
import { getPickerData } from '../../books/sales/picker-data';
import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import { findCustomerByNumber } from '../../domain/customer-search';
import { formatWeekdayDate } from '../../text/format-date';
import { BarButton } from '../../ui/bar-buttons';
import { LAYOUT, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { useListQuery } from '../common/use-books-query';
import { useSheetState } from '../common/use-draft';
import { useOpenScreen } from '../common/use-open-screen';
import type { RouteProps, Routes } from '../routes';
import { KeepFishRow, useKeepFish } from '../saved-entry/keep-fish';
import { SavedEntryBanner } from '../saved-entry/saved-entry-banner';
import { NewCustomerSheet } from './customer-form';
import { CustomerList, NoCustomers } from './customer-list';
import { CustomerRow } from './customer-row';
import { PickerSearch } from './picker-search';

const SEARCH_ROW_HEIGHT = 56;

function isRegular(customer: PickerCustomer): boolean {
  return customer.isRegular === 1;
}

/** The first step of a sale or payment. Its form returns here after saving, ready for the next customer. */
export function CustomerPickerScreen({ route }: RouteProps<'CustomerPicker'>): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { openScreen, prefetchScreen } = useOpenScreen();
  const { target, date } = route.params;
  const isSelling = target === 'NewSale';
  const { customers, lots } = useListQuery(getPickerData, date) ?? {};
  const [searchText, setSearchText] = useRouteState('');
  const [newCustomerText, setNewCustomerText] = useSheetState<string | null>('newCustomer', null);
  const keepFish = useKeepFish();
  const keptItem = keepFish.isKept && keepFish.item ? keepFish.item : undefined;
  const numberedCustomer = customers && findCustomerByNumber(customers, searchText);

  const changeSearchText = useLatestCallback(setSearchText);
  const addCustomer = useLatestCallback(() => setNewCustomerText(searchText));
  const buildParams = (customerId: number): Routes[typeof target] =>
    isSelling ? { customerId, date, keptItem } : { customerId };
  const prefetchForm = useLatestCallback(({ id }: CustomerListItem) => prefetchScreen(target, buildParams(id)));
  const openForm = useLatestCallback((customerId: number) => {
    Keyboard.dismiss();
    setNewCustomerText(null);
    const opening = openScreen(target, buildParams(customerId));
    // The full list comes back behind the form, after the form's first frame.
    if (searchText !== '') void opening.then(() => startTransition(() => setSearchText('')));
  });

  function renderCustomer(customer: PickerCustomer): ReactNode {
    const isBilledToday = isSelling && customer.isBilledToday === 1;
    return (
      <CustomerRow
        customer={customer}
        isBilledToday={isBilledToday}
        onSelect={({ id }) => openForm(id)}
        onTouchDown={prefetchForm}
      />
    );
  }

  const footer = (
    <>
      <SavedEntryBanner isHidden={searchText !== ''} />
      {isSelling && searchText === '' && lots && <KeepFishRow {...keepFish} lots={lots} date={date ?? today} />}
      <PickerSearch
        text={searchText}
        onChangeText={changeSearchText}
        onSubmit={numberedCustomer && (() => openForm(numberedCustomer.id))}
      />
      <Row style={styles.buttons}>
        <BarButton label={t('customers.newCustomer')} style={LAYOUT.fill} onPress={addCustomer} />
        {isSelling && (
          <BarButton label={t('sale.cashSale')} style={LAYOUT.fill} onPress={() => openForm(CASH_ACCOUNT_ID)} />
        )}
      </Row>
    </>
  );

  return (
    <Screen
      title={isSelling ? t('sale.title') : t('payment.title')}
      subtitle={date === undefined ? undefined : formatWeekdayDate(t, date, today)}
      scrolls={false}
      footer={footer}
    >
      {customers && (
        <CustomerList
          customers={customers}
          searchText={searchText}
          isRegular={isSelling ? isRegular : undefined}
          renderCustomer={renderCustomer}
          occupiedHeight={SEARCH_ROW_HEIGHT}
          empty={<NoCustomers />}
        />
      )}
      {newCustomerText !== null && (
        <NewCustomerSheet searchText={newCustomerText} onSuccess={openForm} onClose={() => setNewCustomerText(null)} />
      )}
    </Screen>
  );
}

// Long labels wrap inside their buttons, because a second row would leave no room for the list above the keypad.
const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
