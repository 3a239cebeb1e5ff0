import { useId, type ReactNode } from 'react';

interface CardProps {
  title: string;
  /** A legend or a note, opposite the title. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Card({ title, aside, children }: CardProps) {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={titleId}>
      <div className="card-header">
        <h2 id={titleId}>{title}</h2>
        {aside && <div className="caption">{aside}</div>}
      </div>
      {children}
    </section>
  );
}
