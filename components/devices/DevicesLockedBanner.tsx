import { useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';

export function DevicesLockedBanner() {
  const { permissions, adapters } = useServices();

  function requestAccess() {
    permissions
      .requestOrOpenSettings(['bluetooth', 'location'])
      .catch((error) => adapters.logger.logError('requestOrOpenSettings failed', error));
  }

  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title="Patch and meter are locked"
      message="Kindose needs Bluetooth and location to reach them."
      action={{ label: 'Open settings', onPress: requestAccess }}
    />
  );
}
