import { useQuery } from '@tanstack/react-query';

import type { RecordSource, UploadProblem } from '../../lib/records/recordSource';

export const UPLOAD_PROBLEM_LABELS = { pending: 'Waiting to sync', failed: 'Couldn’t sync' };
const NO_PROBLEMS: Record<string, UploadProblem> = {};

/** Returns, by record id, the records that the server does not have. */
export function useUploadProblems(source: RecordSource) {
  const { data = NO_PROBLEMS } = useQuery({
    queryKey: [...source.queryKey, 'uploadProblems'],
    queryFn: source.readUploadProblems,
  });
  return data;
}
