import type { Condition } from '../api/records';
import type { Tone } from '../format/tone';

/** From best to worst. */
export const CONDITIONS = ['new', 'good', 'fair', 'poor', 'out_of_service'] as const;

export const DEFAULT_CONDITION: Condition = 'good';

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  out_of_service: 'Out of service',
};

export const CONDITION_OPTIONS = CONDITIONS.map((value) => ({
  value,
  label: CONDITION_LABELS[value],
}));

export const CONDITION_TONES: Record<Condition, Tone> = {
  new: 'success',
  good: 'success',
  fair: 'warning',
  poor: 'danger',
  out_of_service: 'danger',
};
