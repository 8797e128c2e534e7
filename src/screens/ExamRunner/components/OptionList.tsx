import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/atoms/Chip';
import { ChoiceRow } from '../../../components/molecules/ChoiceRow';
import { useAccount } from '../../../context/AccountContext';
import type { DraftAnswer } from '../../../domain/activeAttempt';
import type { Question } from '../../../domain/models';
import { orderOptions } from '../../../domain/questions';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';

export function OptionList({
  question,
  answer,
}: {
  question: Question;
  answer: DraftAnswer;
}): ReactElement {
  const { t } = useTranslation();
  const { exam } = useAccount();
  const [blockedKey, setBlockedKey] = useState<string | null>(null);
  const { requiredCount } = question;
  const isMultiSelect = question.type === 'multi';
  const blockedHint = t('runner.selectExactly', { requiredCount });

  const selectOption = (key: string): void => {
    const isAccepted = exam.selectOption(key);
    setBlockedKey(isAccepted ? null : key);
    if (!isAccepted) {
      AccessibilityInfo.announceForAccessibility(blockedHint);
    }
  };

  return (
    <>
      {isMultiSelect && (
        <View style={layout.row}>
          <Chip tone="accentSoft" label={t('runner.choose', { requiredCount })} />
        </View>
      )}
      <View
        role={isMultiSelect ? 'group' : 'radiogroup'}
        aria-label={t('runner.options')}
        style={styles.options}
      >
        {orderOptions(question, answer.optionOrder).map(({ key, text }) => (
          <View key={key}>
            <ChoiceRow
              role={isMultiSelect ? 'checkbox' : 'radio'}
              label={text}
              isSelected={answer.selectedKeys.includes(key)}
              onPress={() => selectOption(key)}
            />
            {key === blockedKey && (
              <View style={styles.hint}>
                <Chip
                  role="alert"
                  tone="warning"
                  icon={CircleAlertIcon}
                  label={blockedHint}
                  maxFontScale={COMPACT_FONT_SCALE}
                />
              </View>
            )}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10 },
  // On the tapped option, because the top of a long list can be scrolled out of view.
  hint: { position: 'absolute', top: -14, right: spacing.md, pointerEvents: 'none' },
});
