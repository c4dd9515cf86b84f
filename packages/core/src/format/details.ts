/** Joins the non-empty parts of a secondary line: `Harbour Foods · 412 assets`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
