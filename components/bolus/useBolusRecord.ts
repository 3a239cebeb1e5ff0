import { useQuery } from '@tanstack/react-query';

import { useWearer } from '../hooks/useServices';

/** The data is null when `bolusId` is missing or names no record. */
export function useBolusRecord(bolusId: string | undefined) {
  const { records } = useWearer();
  return useQuery({
    queryKey: ['records', 'bolus', bolusId],
    queryFn: () => (bolusId ? records.getRecord('boluses', bolusId) : null),
  });
}
