import { chevronDown } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';

import { Icon } from './Icon';

interface DisclosureProps {
  className: string;
  summary: ReactNode;
  /** Called only while open, since a page holds hundreds of these. */
  renderContent(): ReactNode;
}

export function Disclosure({ className, summary, renderContent }: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details className={className} onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>
        {summary}
        <Icon source={chevronDown} />
      </summary>
      {isOpen && renderContent()}
    </details>
  );
}
