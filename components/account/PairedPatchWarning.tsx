import { useStore } from 'zustand';

import type { PatchService } from '../../lib/patch/types';
import { Banner } from '../ui/Banner';

interface PairedPatchWarningProps {
  patch: PatchService;
  message: string;
}

/** Warns before an action that leaves a paired patch without its phone. */
export function PairedPatchWarning({ patch, message }: PairedPatchWarningProps) {
  const hasPatch = useStore(patch.state, (state) => state.patch !== null);
  if (!hasPatch) return null;
  return <Banner tone="danger" icon="warning" title="Your patch is still on" message={message} />;
}
