import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FieldError } from './field-error';
import { Text } from './text';
import { BASELINE_OFFSET_EM, fontFamilies, radii, sizes, spacing, textVariants } from './tokens';
import { useColors } from './use-colors';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Selects the keypad. */
  inputMode: NonNullable<TextInputProps['inputMode']>;
  prefix?: string;
  suffix?: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, prefix, suffix, hint, error, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.action : colors.hairline;
  const borderColor = error ? colors.negative : validBorderColor;

  return (
    <View style={styles.field}>
      <Text variant="strong">{label}</Text>
      <View style={[styles.box, { borderColor, backgroundColor: colors.surface }]}>
        {prefix ? <Text tone="secondary">{prefix}</Text> : null}
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.action}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
        />
        {suffix ? <Text tone="secondary">{suffix}</Text> : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const { fontSize } = textVariants.heading;

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.border,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target - 2 * sizes.border,
    padding: 0,
    paddingTop: 2 * BASELINE_OFFSET_EM * fontSize,
    fontFamily: fontFamilies.semiBold,
    fontSize,
    includeFontPadding: false,
    // The border of `box` shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
