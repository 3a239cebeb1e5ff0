import { Banner } from '../ui/Banner';

/** Marks records that are still shown although their last refresh failed. */
export function RefreshFailedBanner({ onRetry }: { onRetry: () => void }) {
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title="This may be out of date"
      message="The latest records couldn’t be loaded."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
