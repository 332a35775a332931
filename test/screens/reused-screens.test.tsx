import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { fillField, pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { type TestBooks, TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

let phone: TestPhone, fixture: TestBooks, app: ReturnType<typeof renderApp>;
let neelaId: number, rupaId: number;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
  [neelaId, rupaId] = [await fixture.addCustomer('Neela'), await fixture.addCustomer('Rupa')];
  await fixture.addSale(neelaId, '2026-03-01', 5000);
  await fixture.addSale(neelaId, TODAY, 700);
  await fixture.addSale(rupaId, '2026-03-02', 900);
  app = renderApp(phone);
});

afterEach(() => jest.restoreAllMocks());

function describeElement(element) {
  if (typeof element === 'string') return [element];
  const children = element.children.flatMap(describeElement);
  if (typeof element.type !== 'string') return children;
  const { value, style, accessibilityLabel, accessibilityState } = element.props;
  if (StyleSheet.flatten(style)?.display === 'none') return [];
  return [{ type: element.type, value, style, accessibilityLabel, accessibilityState, children }];
}

/** The visible screen's views. It throws while a sheet covers the screen. */
const describeScreen = () => describeElement(screen.getByTestId('screen'));

async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

async function describeAfterLaunch(target: 'NewSale' | 'NewPayment', ...names: RegExp[]) {
  app.unmount();
  await renderApp(phone).navigateTo('CustomerPicker', { target });
  await screen.findByText('Rupa');
  await pressControls(...names);
  return describeScreen();
}

async function fillSale() {
  await pressControl('Sardine', 'radio');
  await pressControls('7', /^Date/);
  await pressControl('Yesterday', 'radio');
  await pressControls('More for this bill', 'Discount', '5', 'Paid now', '3');
}

async function fillPayment() {
  await pressControls('4', '0', 'Choose');
  await pressControl(/Bill 2/, 'checkbox');
  await pressControls('Done', /^Date/);
  await pressControl('Yesterday', 'radio');
  await pressControl('Office', 'radio');
  await pressControl('Cheque', 'radio');
  await fillField('Cheque number', '123456');
}

describe.each([
  { form: 'sale form', target: 'NewSale', fillForm: fillSale, saveLabel: 'Save sale' },
  { form: 'payment form', target: 'NewPayment', fillForm: fillPayment, saveLabel: 'Save payment' },
] as const)('the $form', ({ target, fillForm, saveLabel }) => {
  beforeEach(async () => {
    await app.navigateTo('CustomerPicker', { target });
    await pressControl(/Neela/);
  });

  test('keeps its views for the next customer', async () => {
    const saveText = screen.getByText(saveLabel);
    await pressControls('Back', /Rupa/);
    expect(screen.getByText(saveLabel) === saveText).toBe(true);
  });

  test('opens after a save as it does after a launch', async () => {
    await fillForm();
    await pressControls(saveLabel, /Rupa/);
    expect(describeScreen()).toEqual(await describeAfterLaunch(target, /Rupa/));
  });

  test('opens after a discard as it does after a launch', async () => {
    await fillForm();
    await pressControls('Back', 'Leave', /Neela/);
    expect(describeScreen()).toEqual(await describeAfterLaunch(target, /Neela/));
  });

  test('asks before each discard', async () => {
    await pressControls('7', 'Back', 'Leave', /Rupa/, '8');
    await pressHardwareBack();
    expect(screen.getByText('Keep editing')).toBeOnTheScreen();
  });

  test('dismisses the keyboard when it closes', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await pressControl('Back');
    expect(dismiss).toHaveBeenCalled();
  });

  test('opens at its top after it was left scrolled', async () => {
    const [scrollView] = within(screen.getByTestId('screen')).UNSAFE_getAllByType(ScrollView);
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: 0, y: 90 } } });
    scrollView.instance.scrollTo.mockClear();
    await pressControls('Back', /Rupa/);
    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
  });
});

test('two payments in a row go to their own customers', async () => {
  await app.navigateTo('CustomerPicker', { target: 'NewPayment' });
  await pressControls(/Neela/, '4', '0', 'Save payment', /Rupa/, 'Save payment');
  expect([await fixture.getBalance(neelaId), await fixture.getBalance(rupaId)]).toEqual([5660, 0]);
});

test('a second confirmation undoes its own payment after the first was undone', async () => {
  await app.navigateTo('CustomerPicker', { target: 'NewPayment' });
  await pressControls(/Neela/, 'Save payment', 'Undo', /Rupa/, 'Save payment', 'Undo');
  expect([await fixture.getBalance(neelaId), await fixture.getBalance(rupaId)]).toEqual([5700, 900]);
});

test('the confirmation is gone after a form that saves nothing', async () => {
  await app.navigateTo('CustomerPicker', { target: 'NewPayment' });
  await pressControls(/Neela/, 'Save payment', /Rupa/, 'Back');
  expect(screen.queryByText('Undo')).toBeNull();
});

test("a field's error does not reach the next payment", async () => {
  await app.navigateTo('CustomerPicker', { target: 'NewPayment' });
  await pressControls(/Neela/, '0', 'Save payment');
  screen.getByText(/more than/);
  await pressControls('Back', 'Leave', /Rupa/);
  expect(screen.queryByText(/more than/)).toBeNull();
});

test('the picker opens without its last search, keypad and kept fish', async () => {
  await pressControls('New sale', /Neela/);
  await pressControl('Sardine', 'radio');
  await pressControls('7', 'Save sale');
  await pressControl(/Keep fish/, 'checkbox');
  await pressControls('Type a customer number', '9', 'Back', 'New sale');
  expect(describeScreen()).toEqual(await describeAfterLaunch('NewSale'));
});

describe('a scrolled picker', () => {
  let scrollToOffset: jest.SpyInstance;

  beforeEach(async () => {
    await pressControl('New sale');
    const size = { width: 360, height: 740 };
    fireEvent.scroll(within(screen.getByTestId('screen')).UNSAFE_getByType(ScrollView), {
      nativeEvent: { contentOffset: { x: 0, y: 90 }, contentSize: size, layoutMeasurement: size },
    });
    scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  });

  test('returns to its top when it closes', async () => {
    await pressControl('Back');
    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
  });

  test('keeps its position under a form', async () => {
    await pressControls(/Neela/, 'Back');
    expect(scrollToOffset).not.toHaveBeenCalled();
  });
});

test("a ledger shows nothing of the previous customer's while it loads", async () => {
  await app.navigateTo('Ledger', { customerId: neelaId });
  await pressControl('Back');
  act(() => app.navigationRef.navigate('Ledger', { customerId: rupaId }));
  expect(screen.queryByText('Neela')).toBeNull();
  await screen.findByText('Rupa');
});

test('a ledger that is opened over another leaves that one as it was', async () => {
  await app.navigateTo('Ledger', { customerId: neelaId });
  await app.navigateTo('Cheques');
  await app.navigateTo('Ledger', { customerId: rupaId });
  await screen.findByText('Rupa');
  await pressControls('Back', 'Back');
  expect(screen.getByText('Neela')).toBeOnTheScreen();
});
