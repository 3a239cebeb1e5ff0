import { createSerialQueue } from '../platform/serialQueue';
import type { PlatformAdapters } from '../platform/types';
import type { WearerServices } from './types';

/** Runs the background service while a patch or meter is paired. Returns a function that ends it. */
export function superviseBackgroundService(
  adapters: Pick<PlatformAdapters, 'backgroundService' | 'lifecycle' | 'logger'>,
  { patch, meter }: Pick<WearerServices, 'patch' | 'meter'>,
): () => Promise<void> {
  const { backgroundService, lifecycle, logger } = adapters;
  const enqueue = createSerialQueue();
  let isRequested: boolean | null = null;

  function requestRunning(shouldRun: boolean) {
    isRequested = shouldRun;
    return enqueue(() => (shouldRun ? backgroundService.start() : backgroundService.stop())).catch(
      (error: unknown) => logger.logError('updating the background service failed', error),
    );
  }

  function updateService(isRetry: boolean) {
    const hasDevice = Boolean(patch.state.getState().patch ?? meter.state.getState().meter);
    if (isRetry || hasDevice !== isRequested) void requestRunning(hasDevice);
  }

  const subscriptions = [
    patch.state.subscribe(() => updateService(false)),
    meter.state.subscribe(() => updateService(false)),
    // Android refuses a start from the background, or without the Bluetooth permission.
    lifecycle.subscribe((isInForeground) => isInForeground && updateService(true)),
  ];
  updateService(false);

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return requestRunning(false);
  };
}
