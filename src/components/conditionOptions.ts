import { CONDITION_LABELS, CONDITIONS } from '@platemark/core/assets/conditions';

export const CONDITION_OPTIONS = CONDITIONS.map((value) => ({
  value,
  label: CONDITION_LABELS[value],
}));
