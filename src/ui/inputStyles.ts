import { createThemedStyles, radii, sizes, spacing } from './theme';

const HORIZONTAL_PADDING = 14;

/** The box that text, select, date and picker fields share. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.sm, paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: spacing.sm },
  leadingIcon: { marginLeft: HORIZONTAL_PADDING, marginRight: spacing.sm - HORIZONTAL_PADDING },
  // An outline thickens the border without moving the content.
  focused: {
    borderColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  pressed: { backgroundColor: colors.surfaceSelected },
}));
