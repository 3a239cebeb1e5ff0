import { useMutation } from '@tanstack/react-query';

import { invalidateApiQueries } from '../../lib/api/invalidateQueries';
import type { Share } from '../../lib/api/types';
import { useAccount, useServices } from '../hooks/useServices';
import { useLiveQuery } from './useLiveQuery';

/** The account's pending and active shares, and those that the other side ended lately. */
export function useShares() {
  const { api } = useServices();
  return useLiveQuery(['shares'], api.listShares);
}

/** Changes a share, and settles once the lists show the change. */
export function useShareMutation<Input = void>(
  changeShare: (input: Input) => Promise<Share>,
  onChanged: (share: Share) => void,
) {
  const { queryClient } = useServices();
  const { role } = useAccount();
  return useMutation({
    mutationFn: changeShare,
    networkMode: 'always',
    onSuccess: async (share) => {
      const hasLostAccess = role === 'guardian' && share.state === 'revoked';
      await invalidateApiQueries(queryClient, { type: hasLostAccess ? 'share_revoked' : 'shares' });
      onChanged(share);
    },
    // A refusal can mean that the other side changed the share first.
    onError: () => void queryClient.invalidateQueries({ queryKey: ['shares'] }),
  });
}
