import { useQuery } from '@tanstack/react-query';

import type { RecordSource } from '../../lib/records/recordSource';

export const UPLOAD_PROBLEM_LABELS = { pending: 'Waiting to sync', failed: 'Couldn’t sync' };

/** Returns, by record id, the records that the server does not have, or undefined until read. */
export function useUploadProblems(source: RecordSource) {
  const { data } = useQuery({
    queryKey: [...source.queryKey, 'uploadProblems'],
    queryFn: source.readUploadProblems,
  });
  return data;
}
