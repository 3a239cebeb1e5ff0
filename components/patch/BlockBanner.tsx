import { router, type Href } from 'expo-router';

import type { Block } from '../../lib/dosing/commandChecks';
import { DevicesLockedBanner } from '../devices/DevicesLockedBanner';
import { Banner } from '../ui/Banner';
import { usePatchState } from './usePatchState';

interface BlockBannerProps {
  /** What is blocked: "You can’t bolus right now" */
  title: string;
  block: Block;
}

interface Remedy {
  label: string;
  href: Href;
}

const REPLACE_PATCH: Remedy = { label: 'Go to your patch', href: '/patch' };
const OPEN_BASAL: Remedy = { label: 'Go to Basal', href: '/basal' };

const RECOVERY_ACTIONS: Partial<Record<Block['reason'], Remedy>> = {
  noPatch: { label: 'Pair patch', href: '/patch/pair' },
  pairing: { label: 'Finish pairing', href: '/patch/pair' },
  replaced: { label: 'Take it back', href: '/patch/pair' },
  occluded: REPLACE_PATCH,
  expired: REPLACE_PATCH,
  empty: REPLACE_PATCH,
  suspended: OPEN_BASAL,
  tempBasalRunning: OPEN_BASAL,
  unconfirmed: OPEN_BASAL,
};

/** Says why the patch takes no command now, and links to where that is resolved. */
export function BlockBanner({ title, block }: BlockBannerProps) {
  const { activeBolus } = usePatchState();
  if (block.reason === 'unauthorized') return <DevicesLockedBanner />;

  const isBolusCause = block.reason === 'bolusRunning' || block.reason === 'unconfirmed';
  const remedy: Remedy | undefined =
    activeBolus && isBolusCause
      ? { label: 'See that bolus', href: `/bolus/${activeBolus.id}` }
      : RECOVERY_ACTIONS[block.reason];
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={title}
      message={block.message}
      action={remedy && { label: remedy.label, onPress: () => router.navigate(remedy.href) }}
    />
  );
}
