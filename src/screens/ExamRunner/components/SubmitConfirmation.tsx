import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { SheetMessage } from '../../../components/organisms/SheetMessage';
import { useAccountState } from '../../../context/AccountContext';
import { type ActiveAttempt, listIncompleteIndexes } from '../../../domain/activeAttempt';
import { hasSelection } from '../../../domain/scoring';
import { getRemainingSeconds } from '../../../domain/timer';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFinishAttempt } from '../../../hooks/useFinishAttempt';

export function SubmitConfirmation({
  attempt,
  onJump,
}: {
  attempt: ActiveAttempt;
  onJump(index: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const finishAttempt = useFinishAttempt();
  const { answers, deadlineAt } = attempt;
  const incompleteIndexes = listIncompleteIndexes(
    answers,
    useAccountState(state => state.activeQuestions),
  );
  const partialCount = incompleteIndexes.filter(index => hasSelection(answers[index])).length;
  const remainingMinutes = useClockValue(now =>
    deadlineAt ? Math.floor(getRemainingSeconds(deadlineAt, now) / 60) : 0,
  );
  const sentences = [
    t('runner.submitMessage'),
    partialCount > 0 && t('runner.partial', { count: partialCount }),
    remainingMinutes > 0 && t('runner.minutesLeft', { count: remainingMinutes }),
  ];
  return (
    <SheetMessage
      icon={CircleAlertIcon}
      tone="warning"
      title={t('runner.submitTitle', { count: incompleteIndexes.length })}
      message={sentences.filter(Boolean).join(' ')}
    >
      <Button label={t('runner.firstUnanswered')} onPress={() => onJump(incompleteIndexes[0])} />
      <Button label={t('runner.submitAnyway')} tone="neutral" onPress={finishAttempt} />
    </SheetMessage>
  );
}
