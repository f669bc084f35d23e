import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import useFieldFrame from './useFieldFrame';

export default function Input({
  label,
  icon,
  trailing,
  hasError,
  onBlur,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frame = useFieldFrame({ hasError, isFocused });

  function leave() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={frame}>
      {icon && <Icon name={icon} size={18} color="muted" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={leave}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          !trailing && styles.padded,
          { color: colors.text },
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 13,
    fontFamily: FONTS.regular,
    fontSize: 15,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  padded: { paddingRight: 14 },
});
