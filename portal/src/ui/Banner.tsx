import type { ReactNode } from 'react';

import type { Tone } from '../../../lib/theme/colors';
import { Icon } from './Icon';

interface BannerProps {
  tone: Tone;
  icon: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone, icon, action, children }: BannerProps) {
  return (
    <div className="banner" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon source={icon} />
      <p>{children}</p>
      {action}
    </div>
  );
}
