import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ControlledInput } from '../../src/ui/fields/controlled-input';
import { Overlay, OverlayHost } from '../../src/ui/overlay';
import { createFakeBackButton } from '../fakes/device';
import { fillField, pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

async function openNumberingSheet() {
  const phone = createTestPhone();
  await openPhoneBooks(phone);
  await renderApp(phone).navigateTo('Settings');
  await pressControl(/Bill and receipt numbers/);
}

test('system back closes the sheet and leaves its screen open', async () => {
  await openNumberingSheet();
  await pressHardwareBack();
  expect(screen.getByText('Rounding')).toBeVisible();
});

test('system back closes only the top sheet', async () => {
  await openNumberingSheet();
  await fillField('Next bill number', '500');
  await pressControl('Close');
  await screen.findByText('Leave without saving?');
  await pressHardwareBack();
  expect(screen.getByLabelText('Next bill number')).toHaveDisplayValue('500');
});

test('discarding from a nested sheet removes both sheets', async () => {
  await openNumberingSheet();
  await fillField('Next bill number', '500');
  await pressControl('Close');
  await pressControl('Leave');
  expect(screen.getByText('Rounding')).toBeVisible();
});

test('a sheet hides its screen from screen readers', async () => {
  await openNumberingSheet();
  expect(screen.queryByText('Rounding')).toBeNull();
});

test('a field in an overlay is never given its old text back while the owner types', () => {
  const committedValues: string[] = [];
  let isTyping = false;
  function Harness() {
    const [text, setText] = useState('');
    const recordValue = () => isTyping && committedValues.push(screen.getByLabelText('Name').props.value);
    return (
      <Overlay onBack={() => {}}>
        <Profiler id="input" onRender={recordValue}>
          <ControlledInput aria-label="Name" value={text} onChangeText={setText} />
        </Profiler>
      </Overlay>
    );
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OverlayHost backButton={createFakeBackButton()}>
        <Harness />
      </OverlayHost>
    </SafeAreaInsetsContext>,
  );
  isTyping = true;
  fireEvent.changeText(screen.getByLabelText('Name'), 'രാ');
  expect(new Set(committedValues)).toEqual(new Set(['രാ']));
});
