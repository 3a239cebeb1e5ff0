import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { DELETION_WORD, isDeletionConfirmed } from '../../lib/account/inputRules';
import { describeError } from '../../lib/api/apiError';
import { useAccount, useAppState, useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { showSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { PairedPatchWarning } from './PairedPatchWarning';

const CONSEQUENCES = {
  wearer: [
    {
      icon: 'trash',
      title: 'Your records are erased',
      detail:
        'Every reading, dose and setting, on this phone and on our server. On an earlier phone, sign out and choose to erase.',
    },
    { icon: 'people', title: 'Sharing ends', detail: 'Your guardians get no more alerts.' },
  ],
  guardian: [
    { icon: 'trash', title: 'Your account is erased', detail: 'On this phone and on our server.' },
    {
      icon: 'notifications-off',
      title: 'Your alerts end',
      detail: 'The people you follow keep their own records.',
    },
  ],
} as const;

export function DeleteAccountScreen() {
  const services = useServices();
  const { email, role } = useAccount();
  const wearer = useAppState((state) => state.wearer);
  const [text, setText] = useState('');
  const isConfirmed = isDeletionConfirmed(text);
  const deletion = useMutation({
    mutationFn: services.account.deleteAccount,
    onSuccess: () => showSnackbar('Your account has been deleted'),
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          <FieldMessage
            error={deletion.error && describeError(deletion.error)}
            hint={isConfirmed ? null : `Type ${DELETION_WORD} above to continue.`}
            isCentered
          />
          <Button
            label="Delete my account"
            variant="destructive"
            isDisabled={!isConfirmed}
            isBusy={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      {wearer && (
        <PairedPatchWarning
          patch={wearer.patch}
          message="It will keep giving insulin, and this phone won’t be able to stop it. Remove it under Patch and meter first."
        />
      )}
      <Text color="secondary">
        This deletes <Text weight="bold">{email}</Text> for good. It can’t be undone.
      </Text>
      <RowGroup>
        {CONSEQUENCES[role].map((consequence) => (
          <Row key={consequence.title} tone="danger" {...consequence} />
        ))}
      </RowGroup>
      <Card>
        <TextField
          label={`Type ${DELETION_WORD} to confirm`}
          autoCapitalize="characters"
          autoComplete="off"
          value={text}
          onChangeText={setText}
        />
      </Card>
    </Screen>
  );
}
