import { NavigationContext } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getLedgerPage } from '../../src/books/ledger/ledger-page';
import { PAGE_SIZE } from '../../src/books/page';
import { useQueryCoordinator } from '../../src/screens/common/query-coordinator';
import { TodayContext } from '../../src/screens/common/services';
import { usePagedQuery } from '../../src/screens/common/use-books-query';
import { BooksProvider } from '../../src/shell/books-provider';
import { TranslatorContext } from '../../src/ui/use-translator';
import { createTestBooks, TODAY } from '../support/test-books';
import { t } from '../support/translator';

test('a hidden list that asks for its next page still refreshes when it regains focus', async () => {
  const fixture = await createTestBooks();
  const customerId = await fixture.addCustomer();
  for (let count = 0; count <= PAGE_SIZE; count++) await fixture.addSale(customerId, TODAY, 100);
  let isFocused = true;
  const navigation = { isFocused: () => isFocused, addListener: () => () => {} };
  const useLedger = () => ({
    ...usePagedQuery(getLedgerPage, { customerId, includesVoid: true }),
    coordinator: useQueryCoordinator(),
  });
  const { result } = renderHook(useLedger, {
    wrapper: ({ children }) => (
      <TranslatorContext value={t}>
        <BooksProvider books={fixture.books}>
          <TodayContext value={TODAY}>
            <NavigationContext value={navigation}>{children}</NavigationContext>
          </TodayContext>
        </BooksProvider>
      </TranslatorContext>
    ),
  });
  await waitFor(() => expect(result.current.rows).toHaveLength(PAGE_SIZE));

  isFocused = false;
  const saleId = await fixture.addSale(customerId, TODAY, 777);
  await act(async () => result.current.loadNextPage());
  isFocused = true;
  result.current.coordinator.handleNavigation();

  await waitFor(() => expect(result.current.rows[0].id).toBe(saleId));
});
