import { CORNER } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** The style of the outlined box that every field sits in. */
export default function useFieldFrame({ hasError, isFocused }) {
  const { colors, tones } = useTheme();
  const restingColor = isFocused ? colors.accent : colors.outline;
  const halo = hasError ? tones.danger.fill : colors.accentTint;

  return {
    minHeight: 48,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderWidth: 1,
    borderRadius: CORNER.field,
    borderColor: hasError ? colors.danger : restingColor,
    backgroundColor: colors.card,
    boxShadow: isFocused ? `0 0 0 3px ${halo}` : undefined,
  };
}
