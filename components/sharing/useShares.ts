import { useMutation, useQuery } from '@tanstack/react-query';

import { invalidateApiQueries } from '../../lib/api/invalidateQueries';
import type { Share } from '../../lib/api/types';
import { useAccount, useServices } from '../hooks/useServices';

/** The account's pending and active shares, and those that the other side ended lately. */
export function useShares() {
  const { api } = useServices();
  return useQuery({ queryKey: ['shares'], queryFn: ({ signal }) => api.listShares(signal) });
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
    onSuccess: async (share) => {
      const hasLostAccess = role === 'guardian' && share.state === 'revoked';
      await invalidateApiQueries(queryClient, { type: hasLostAccess ? 'share_revoked' : 'shares' });
      onChanged(share);
    },
    // A refusal can mean that the other side changed the share first.
    onError: () => void queryClient.invalidateQueries({ queryKey: ['shares'] }),
  });
}
