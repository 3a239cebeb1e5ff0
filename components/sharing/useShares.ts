import { useQuery } from '@tanstack/react-query';

import { invalidateApiQueries } from '../../lib/api/invalidateQueries';
import type { Share } from '../../lib/api/types';
import { applyShareChange } from '../../lib/sharing/shares';
import { useExclusiveMutation } from '../hooks/useExclusiveMutation';
import { useAccount, useServices } from '../hooks/useServices';

/** The account's pending and active shares, and those that the other side ended lately. */
export function useShares() {
  const { api } = useServices();
  return useQuery({ queryKey: ['shares'], queryFn: ({ signal }) => api.listShares(signal) });
}

/** Changes a share. The list shows the change even if its refetch fails. */
export function useShareMutation<Input = void>(
  changeShare: (input: Input) => Promise<Share>,
  onChanged: (share: Share) => void,
) {
  const { queryClient } = useServices();
  const { role } = useAccount();
  return useExclusiveMutation({
    mutationFn: changeShare,
    onSuccess: (share) => {
      queryClient.setQueryData<Share[]>(
        ['shares'],
        (shares) => shares && applyShareChange(shares, share),
      );
      const hasLostAccess = role === 'guardian' && share.state === 'revoked';
      void invalidateApiQueries(queryClient, { type: hasLostAccess ? 'share_revoked' : 'shares' });
      onChanged(share);
    },
    // A refusal can mean that the other side changed the share first.
    onError: () => void queryClient.invalidateQueries({ queryKey: ['shares'] }),
  });
}
