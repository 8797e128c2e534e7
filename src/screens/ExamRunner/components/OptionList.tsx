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
import { layout } from '../../../theme/layout';

export function OptionList({
  question,
  answer,
}: {
  question: Question;
  answer: DraftAnswer;
}): ReactElement {
  const { t } = useTranslation();
  const { exam } = useAccount();
  const [isBlocked, setIsBlocked] = useState(false);
  const { requiredCount } = question;
  const isMultiSelect = question.type === 'multi';
  const blockedHint = t('runner.selectExactly', { requiredCount });

  const selectOption = (key: string): void => {
    const isAccepted = exam.selectOption(key);
    setIsBlocked(!isAccepted);
    if (!isAccepted) {
      AccessibilityInfo.announceForAccessibility(blockedHint);
    }
  };

  return (
    <>
      {isMultiSelect && (
        <View style={layout.splitRow}>
          <Chip tone="accentSoft" label={t('runner.choose', { requiredCount })} />
          {isBlocked && (
            <Chip role="alert" tone="warning" icon={CircleAlertIcon} label={blockedHint} />
          )}
        </View>
      )}
      <View
        role={isMultiSelect ? 'group' : 'radiogroup'}
        aria-label={t('runner.options')}
        style={styles.options}
      >
        {orderOptions(question, answer.optionOrder).map(({ key, text }) => (
          <ChoiceRow
            key={key}
            role={isMultiSelect ? 'checkbox' : 'radio'}
            label={text}
            isSelected={answer.selectedKeys.includes(key)}
            onPress={() => selectOption(key)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: 10 } });
