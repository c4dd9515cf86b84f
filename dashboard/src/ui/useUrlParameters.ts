import { useSearchParams } from 'react-router';

/** An empty, null or undefined value stands for an absent parameter. */
export type UrlParameters = Partial<Record<string, string | null>>;

/** Returns `pathname` with a query string of the parameters that have a value. */
export function buildUrl(pathname: string, parameters: UrlParameters = {}): string {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (value) searchParams.set(name, value);
  }
  return searchParams.size > 0 ? `${pathname}?${searchParams}` : pathname;
}

/** Returns the query string's parameters, and a function that changes some and keeps the rest. */
export function useUrlParameters(): [
  parameters: Partial<Record<string, string>>,
  updateParameters: (changes: UrlParameters) => void,
] {
  const [searchParams, setSearchParams] = useSearchParams();
  const parameters = Object.fromEntries(searchParams);
  return [
    parameters,
    // Without `flushSync`, a second change could start from the parameters before the first.
    (changes) => setSearchParams(buildUrl('', { ...parameters, ...changes }), { flushSync: true }),
  ];
}
