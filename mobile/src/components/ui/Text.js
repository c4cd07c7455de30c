import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, typography } from '../../theme';

/** `variant` names a typography token, and `color` a colour token. */
export function Text({ variant = 'body', color = 'onSurface', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
