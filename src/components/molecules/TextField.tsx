import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { fontFamilies, maxFontScales, typography } from '../../theme/typography';
import { ErrorText } from '../atoms/ErrorText';
import { Icon } from '../atoms/Icon';

interface TextFieldProps extends TextInputProps {
  /** The field's accessible name and its placeholder. */
  label: string;
  icon?: LucideIcon;
  errorMessage?: string | null;
}

export function TextField({
  label,
  icon,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={layout.tightStack}>
      <View
        style={[
          layout.row,
          styles.field,
          isFocused && styles.focused,
          !!errorMessage && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.heading}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </View>
      {!!errorMessage && <ErrorText message={errorMessage} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.selected, boxShadow: `0 0 0 1px ${colors.selected}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 84,
    maxHeight: 120,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
