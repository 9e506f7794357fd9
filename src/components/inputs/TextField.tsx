import { useState, type JSX, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, radius, space } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { countCharacters } from '../../utils/formatting';
import { AppText } from '../AppText';

/** The counter appears once this fraction of the limit is used. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  /** Shows a counter. Longer text stays in the field, so nothing is lost. */
  characterLimit?: number;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  characterLimit,
  errorMessage,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const validBorderColor = isFocused ? palette.accent : palette.border;

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.surface,
            borderColor: errorMessage ? palette.danger : validBorderColor,
          },
        ]}
      >
        <View style={styles.labelRow}>
          <AppText
            aria-hidden
            variant="captionStrong"
            tone="textMuted"
            style={styles.label}
          >
            {label}
          </AppText>
          {characterLimit !== undefined &&
            characterCount >= characterLimit * COUNTER_THRESHOLD && (
              <AppText
                variant="caption"
                tone={characterCount > characterLimit ? 'danger' : 'textMuted'}
                isTabular
              >
                {characterCount} / {characterLimit}
              </AppText>
            )}
        </View>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.textMuted}
          selectionColor={palette.accent}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.text },
            style,
          ]}
        />
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { paddingTop: space.md, borderRadius: radius.card, borderWidth: 1 },
  // The input overlaps the label, so that its touch target reaches 44 points.
  labelRow: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: 14,
    marginBottom: -space.sm,
  },
  label: { flex: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    fontSize: typography.body.fontSize,
  },
  multiline: { textAlignVertical: 'top' },
});
