import { Contact } from 'expo-contacts';

import type { Contacts } from '../types';

export const systemContacts: Contacts = {
  async pickContact() {
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const [name, emails] = await Promise.all([contact.getFullName(), contact.getEmails()]);
    return { name, emails: emails.flatMap(({ address }) => address ?? []) };
  },
};
