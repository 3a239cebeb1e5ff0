import { Contact } from 'expo-contacts';

import { systemContacts } from './contacts';

jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() } }));

test('returns the name and the addresses of the picked contact', async () => {
  Contact.presentPicker.mockResolvedValue({
    getFullName: async () => 'Sam Rivera',
    getEmails: async () => [{ address: 'sam@example.com' }, { label: 'work' }],
  });

  expect(await systemContacts.pickContact()).toEqual({
    name: 'Sam Rivera',
    emails: ['sam@example.com'],
  });
});

test('returns null when the picker is dismissed', async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await systemContacts.pickContact()).toBeNull();
});
