import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * A mutation whose `mutate` does nothing while one is running. `isPending` reaches the button a
 * timer tick later, so it cannot stop a double tap by itself.
 */
export function useExclusiveMutation<Data, Input = void>(
  options: UseMutationOptions<Data, Error, Input>,
) {
  const isRunning = useRef(false);
  const mutation = useMutation({
    ...options,
    async onSettled(...parameters) {
      isRunning.current = false;
      await options.onSettled?.(...parameters);
    },
  });

  function mutate(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(input);
  }

  return { ...mutation, mutate };
}
