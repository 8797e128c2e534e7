import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One input under the digit boxes, so that paste and the system's code autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <TextInput
        aria-label={t('inbox.code')}
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus

        style={[StyleSheet.absoluteFill, styles.input]}
      />
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              layout.center,
              styles.box,
              index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, borderRadius: 14, color: colors.background },
  boxes: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'none' },
  box: {
    flex: 1,
    height: 64,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.selected, backgroundColor: colors.selectedSoft },
  invalidBox: { borderColor: colors.danger },
}));
