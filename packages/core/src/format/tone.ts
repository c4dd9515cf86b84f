/** The meaning of a badge or alert, which selects its colour tokens. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';
