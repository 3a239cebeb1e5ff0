import { useSearchParams } from 'react-router';

/** The address holds the view, so that reloading, Back and bookmarks keep it. */
type ViewParameter = 'wearer' | 'days' | 'from' | 'to' | 'date' | 'type';
type ParameterChanges = Partial<Record<ViewParameter, string | null>>;

export function useViewParameters() {
  const [searchParams, setSearchParams] = useSearchParams();

  /** Returns the current query string with `changes`; null removes a parameter. */
  function buildSearch(changes: ParameterChanges = {}): string {
    const nextParams = new URLSearchParams(searchParams);
    for (const [name, value] of Object.entries(changes)) {
      if (value === null) nextParams.delete(name);
      else nextParams.set(name, value);
    }
    return nextParams.toString();
  }

  return {
    buildSearch,
    getParameter: (name: ViewParameter) => searchParams.get(name),
    setParameters: (changes: ParameterChanges) =>
      setSearchParams(buildSearch(changes), { preventScrollReset: true }),
  };
}
