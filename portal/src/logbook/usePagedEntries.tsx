import { useState } from 'react';

const PAGE_SIZE = 100;

/** Returns the first pages of `entries`, and a footer that shows the next. */
export function usePagedEntries<Entry>(entries: readonly Entry[]) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const footer = entries.length > shownCount && (
    <div className="list-footer">
      <button className="button" onClick={() => setShownCount(shownCount + PAGE_SIZE)}>
        Show more
      </button>
      <p className="caption" role="status">
        Showing {shownCount} of {entries.length}
      </p>
    </div>
  );
  return { shownEntries: entries.slice(0, shownCount), footer };
}
