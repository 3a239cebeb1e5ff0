import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/apiError';
import { readWearers } from './readWearers';
import { buildWearer } from './testing/fixtures';

function createCachedClient() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const wearerId of ['mia', 'theo'])
    queryClient.setQueryData(['wearers', wearerId, 'history'], []);
  const listCachedIds = () => queryClient.getQueriesData({}).map(([queryKey]) => queryKey[1]);
  return { queryClient, listCachedIds };
}

const createFailingApi = (error) => ({ listWearers: () => Promise.reject(error) });

it('drops the cached reads of a wearer who no longer shares', async () => {
  const { queryClient, listCachedIds } = createCachedClient();

  await readWearers({ listWearers: async () => [buildWearer('Theo')] }, queryClient);

  expect(listCachedIds()).toEqual(['theo']);
});

it('takes a 403 as no wearers', async () => {
  const { queryClient, listCachedIds } = createCachedClient();

  const wearers = await readWearers(
    createFailingApi(new ApiError(403, 'forbidden', 'no share')),
    queryClient,
  );

  expect([wearers, listCachedIds()]).toEqual([[], []]);
});

it('does not take a server failure as no wearers', async () => {
  const { queryClient, listCachedIds } = createCachedClient();
  const error = new ApiError(500, 'internal', 'lookup failed');

  await expect(readWearers(createFailingApi(error), queryClient)).rejects.toBe(error);
  expect(listCachedIds()).toEqual(['mia', 'theo']);
});
