import { createContacts } from '../../src/phone/contacts';

/** Answers as expo-contacts 57 does. On Android its picker fails unless the permission was granted first. */
function createLibrary(platform: 'android' | 'ios', contact: object | Error | undefined, grantsPermission = true) {
  const state = { promptCount: 0, isGranted: false };
  const library = {
    async requestPermissionsAsync() {
      state.promptCount++;
      state.isGranted = grantsPermission;
      return { granted: grantsPermission };
    },
    async presentContactPickerAsync() {
      if (platform === 'android' && !state.isGranted) throw new Error('SecurityException: READ_CONTACTS');
      if (contact instanceof Error) throw contact;
      return contact;
    },
  };
  return { state, contacts: createContacts(library as Parameters<typeof createContacts>[0], platform) };
}

const RAVI = { firstName: 'Ravi', lastName: 'Kumar', phoneNumbers: [{ number: '090000 12345', label: 'mobile' }] };

test.each([
  ['android', 1],
  ['ios', 0],
] as const)('on %s a contact is picked after %i permission prompts', async (platform, expectedPromptCount) => {
  const { contacts, state } = createLibrary(platform, RAVI);
  expect(await contacts.pickContact()).toEqual({
    status: 'picked',
    value: { name: 'Ravi Kumar', phoneNumbers: ['090000 12345'] },
  });
  expect(state.promptCount).toBe(expectedPromptCount);
});

test('a refused permission opens no picker', async () => {
  expect(await createLibrary('android', RAVI, false).contacts.pickContact()).toEqual({ status: 'denied' });
});

test('a closed picker is a cancellation', async () => {
  expect(await createLibrary('ios', undefined).contacts.pickContact()).toEqual({ status: 'cancelled' });
});

test('a phone without a contacts app is a failure', async () => {
  const { contacts } = createLibrary('android', new Error('ActivityNotFoundException'));
  expect(await contacts.pickContact()).toEqual({ status: 'failed' });
});

test.each([
  [{ company: 'Hotel Sea Queen' }, 'Hotel Sea Queen'],
  [{ name: 'null null' }, ''],
])('the name of %j is "%s"', async (contact, expectedName) => {
  expect(await createLibrary('android', contact).contacts.pickContact()).toMatchObject({
    value: { name: expectedName, phoneNumbers: [] },
  });
});

test('the default number comes first, then mobile ones', async () => {
  const phoneNumbers = [
    { number: '3', label: 'home', isPrimary: 0 },
    { number: '2', label: 'mobile', isPrimary: 0 },
    { number: '1', label: 'work', isPrimary: 1 },
  ];
  expect(await createLibrary('android', { phoneNumbers }).contacts.pickContact()).toMatchObject({
    value: { phoneNumbers: ['1', '2', '3'] },
  });
});
