import type { Contacts } from '../../lib/platform/types';

export type PickedContact = Awaited<ReturnType<Contacts['pickContact']>>;

export class FakeContacts implements Contacts {
  /** What the picker returns. Null stands for dismissing it. */
  pickedContact: PickedContact = { name: 'Sam Rivera', emails: ['sam@example.com'] };

  async pickContact(): Promise<PickedContact> {
    return this.pickedContact;
  }
}
