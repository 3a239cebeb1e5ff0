import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  controls?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, controls, children }: PageProps) {
  return (
    <>
      <title>{title === 'Kindose' ? title : `${title} · Kindose`}</title>
      <div className="page-header">
        <div>
          <h1>{title}</h1>
          {subtitle && <p className="caption">{subtitle}</p>}
        </div>
        {controls && <div className="controls">{controls}</div>}
      </div>
      {children}
    </>
  );
}
