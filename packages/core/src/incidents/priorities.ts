import type { Tone } from '../format/tone';

/** In ascending order of urgency. */
export const PRIORITIES = ['low', 'medium', 'high', 'critical'] as const;

type Priority = (typeof PRIORITIES)[number];

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const PRIORITY_TONES: Record<Priority, Tone> = {
  low: 'neutral',
  medium: 'warning',
  high: 'danger',
  critical: 'danger',
};
