import { useMutation } from '@tanstack/react-query';

import { useExclusiveMutation } from '../hooks/useExclusiveMutation';
import { useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';

interface ContactPickerButtonProps {
  onPickEmail: (email: string) => void;
}

/** Takes an email from a contact. It asks for the permission only when it is pressed. */
export function ContactPickerButton({ onPickEmail }: ContactPickerButtonProps) {
  const { adapters, permissions } = useServices();
  const settingsOpening = useMutation({ mutationFn: () => adapters.permissions.openAppSettings() });
  const picking = useExclusiveMutation({
    mutationFn: async () => {
      if ((await permissions.request('contacts')) !== 'granted') return { isDenied: true };
      const contact = await adapters.contacts.pickContact();
      return { contact: contact && { ...contact, emails: [...new Set(contact.emails)] } };
    },
    onSuccess: ({ contact }) => {
      const [email, otherEmail] = contact?.emails ?? [];
      if (email && !otherEmail) onPickEmail(email);
    },
  });
  const { contact, isDenied } = picking.data ?? {};
  const contactName = contact?.name || 'This contact';

  function pickEmail(email: string) {
    picking.reset();
    onPickEmail(email);
  }

  return (
    <>
      <Button
        label="Choose from contacts"
        variant="secondary"
        icon="people-outline"
        isCompact
        isBusy={picking.isPending}
        onPress={() => picking.mutate()}
      />
      {picking.isError && (
        <FieldMessage error="Your contacts couldn’t be opened. Type the email instead." />
      )}
      {contact?.emails.length === 0 && (
        <FieldMessage error={`${contactName} has no email saved. Type it instead.`} />
      )}
      {isDenied && (
        <Banner
          tone="warning"
          icon="lock-closed"
          title="Kindose can’t see your contacts"
          message="Type the email instead, or allow contacts."
          action={{ label: 'Open settings', onPress: () => settingsOpening.mutate() }}
        />
      )}
      {settingsOpening.isError && <FieldMessage error="Settings couldn’t be opened." />}
      {contact && contact.emails.length > 1 && (
        <Dialog
          title="Which email?"
          message={`${contactName} has more than one. Choose the one they use for Kindose.`}
          onDismiss={picking.reset}
        >
          {contact.emails.map((email) => (
            <Row key={email} icon="mail" title={email} onPress={() => pickEmail(email)} />
          ))}
          <Button label="Cancel" variant="secondary" onPress={picking.reset} />
        </Dialog>
      )}
    </>
  );
}
