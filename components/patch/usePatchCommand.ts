import { useMutation } from '@tanstack/react-query';

import { useServices } from '../hooks/useServices';
import { playHaptic } from '../ui/haptics';

const STORAGE_ERROR_MESSAGE = 'Your phone couldn’t store this. Check its free space and try again.';

function getRefusalMessage(result: unknown): string | null {
  const hasMessage = typeof result === 'object' && result !== null && 'message' in result;
  return hasMessage ? String(result.message) : null;
}

/**
 * Runs a call of the patch service. `error` is the user's text for a refusal or a storage failure.
 * `onResult` also runs when the call's effect has unmounted the caller.
 */
export function usePatchCommand<Result>(
  sendCommand: () => Promise<Result>,
  onResult?: (result: Result) => void,
) {
  const { logger } = useServices().adapters;
  const mutation = useMutation({
    mutationFn: sendCommand,
    // A command that was paused while offline, or retried, would run when nobody expects it.
    networkMode: 'always',
    retry: false,
    onSuccess: (result) => {
      if (getRefusalMessage(result)) playHaptic('error');
      onResult?.(result);
    },
    onError: (error) => logger.logError('Patch service call failed', error),
  });
  return {
    send: () => mutation.mutate(),
    reset: mutation.reset,
    isPending: mutation.isPending,
    result: mutation.data,
    error: mutation.isError ? STORAGE_ERROR_MESSAGE : getRefusalMessage(mutation.data),
  };
}
