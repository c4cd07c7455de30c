import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useInputText } from '../../hooks/useInputText';
import { MAX_FONT_SCALE, radius, spacing, typography } from '../../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';

/** `characterLimit` shows a counter without truncating, so that pasted text is never lost. */
export function TextField({
  label,
  hint,
  errorMessage,
  icon,
  trailing,
  characterLimit,
  value,
  onChangeText,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [text, setText] = useInputText(value);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = errorMessage ? colors.error : validBorderColor;

  function handleChangeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      counter={characterLimit && `${value.length} / ${characterLimit}`}
      style={style}
    >
      <Row style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={handleChangeText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // By default the keyboard would close, and reopen for the next field.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          placeholderTextColor={colors.placeholder}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.onSurface }]}
          {...inputProps}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 50, paddingHorizontal: spacing.md, borderRadius: radius.md, borderWidth: 1.5 },
  // The border of `box` is the focus indicator, so the input has no outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
});
