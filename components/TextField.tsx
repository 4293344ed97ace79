import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MIN_TOUCH_TARGET, TABLET_SCALE } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsTablet } from '@/hooks/useIsTablet';

import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage: string | null;
}

function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="small" color="danger" accessibilityRole="alert">
      {message}
    </AppText>
  );
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = TEXT_VARIANTS.body.fontSize * (useIsTablet() ? TABLET_SCALE : 1);
  return (
    <View style={styles.field}>
      <AppText variant="small" weight="medium" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        accessibilityLabel={label}
        placeholderTextColor={COLORS.textSecondary}
        selectionColor={COLORS.primaryLight}
        cursorColor={COLORS.primaryDark}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontSize },
          inputProps.multiline === true && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== null && styles.invalid,
        ]}
      />
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: COLORS.track,
    borderRadius: RADII.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.regular,
    color: COLORS.textPrimary,
    textAlign: 'center',
  },
  multiline: { minHeight: 88, maxHeight: 132, textAlignVertical: 'top' },
  focused: { borderColor: COLORS.primary },
  invalid: { borderColor: COLORS.danger },
});
