import type { ReactNode } from 'react';

import { Brand } from '../ui/Brand';

interface AccountLayoutProps {
  title: string;
  intro: string;
  children: ReactNode;
}

export function AccountLayout({ title, intro, children }: AccountLayoutProps) {
  return (
    <main className="account-page">
      <title>{`${title} · Kindose`}</title>
      <Brand />
      <div className="card">
        <h1>{title}</h1>
        <p className="secondary">{intro}</p>
        {children}
      </div>
      <p className="caption">The portal only shows data. It can’t deliver insulin.</p>
    </main>
  );
}
