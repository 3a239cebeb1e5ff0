import { Banner } from '../ui/Banner';
import { CheckStatusButton } from './CheckStatusButton';
import { usePatchState } from './usePatchState';

const COMMAND_NAMES = {
  bolus: 'Bolus',
  temp_basal: 'Temporary basal',
  set_basal: 'Basal program',
  resume: 'Resume',
};

/** Renders nothing unless the last command is unconfirmed. */
export function UnconfirmedCommandBanner() {
  const { pendingCommand } = usePatchState();
  if (pendingCommand?.status !== 'unconfirmed') return null;
  return (
    <Banner
      tone="warning"
      icon="help-circle"
      title={`${COMMAND_NAMES[pendingCommand.type]} not confirmed`}
      message="Your patch didn’t answer, but it may have started. Hold your phone next to it."
    >
      <CheckStatusButton variant="secondary" isCompact />
    </Banner>
  );
}
