import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, SheetHeader } from '../../../components/organisms/Sheet';
import { useAccount } from '../../../context/AccountContext';
import type { ActiveAttempt } from '../../../domain/activeAttempt';
import { LeaveConfirmation } from './LeaveConfirmation';
import { QuestionGrid, QuestionGridFooter } from './QuestionGrid';
import { SubmitConfirmation } from './SubmitConfirmation';

export type RunnerDialog = 'grid' | 'submit' | 'leave';

const DIALOG_LABEL_KEYS: Record<RunnerDialog, ParseKeys> = {
  grid: 'runner.allQuestions',
  submit: 'runner.submit',
  leave: 'runner.leaveTitle',
};

interface RunnerSheetProps {
  dialog: RunnerDialog;
  attempt: ActiveAttempt;
  onSubmit(): void;
  onClose(): void;
}

export function RunnerSheet({
  dialog,
  attempt,
  onSubmit,
  onClose,
}: RunnerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { exam } = useAccount();

  const jumpToQuestion = (index: number): void => {
    exam.showQuestion(index);
    onClose();
  };

  return (
    <Sheet
      label={t(DIALOG_LABEL_KEYS[dialog])}
      onClose={onClose}
      footer={
        dialog === 'grid' && <QuestionGridFooter answers={attempt.answers} onSubmit={onSubmit} />
      }
    >
      {dialog === 'grid' && (
        <>
          <SheetHeader title={t('runner.allQuestions')} onClose={onClose} />
          <QuestionGrid attempt={attempt} onSelect={jumpToQuestion} />
        </>
      )}
      {dialog === 'submit' && <SubmitConfirmation attempt={attempt} onJump={jumpToQuestion} />}
      {dialog === 'leave' && (
        <LeaveConfirmation isTimed={attempt.deadlineAt !== null} onStay={onClose} />
      )}
    </Sheet>
  );
}
