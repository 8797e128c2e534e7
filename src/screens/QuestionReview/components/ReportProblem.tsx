import { useMutation } from '@tanstack/react-query';
import CheckIcon from 'lucide-react-native/icons/check';
import MessageSquareWarningIcon from 'lucide-react-native/icons/message-square-warning';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { TextButton } from '../../../components/atoms/TextButton';
import { ChoiceRow } from '../../../components/molecules/ChoiceRow';
import { ErrorNotice } from '../../../components/molecules/ErrorNotice';
import { Notice } from '../../../components/molecules/Notice';
import { TextField } from '../../../components/molecules/TextField';
import { Sheet, SheetHeader } from '../../../components/organisms/Sheet';
import { useAccount } from '../../../context/AccountContext';
import type { Question, QuestionReport } from '../../../domain/models';
import { spacing } from '../../../theme/dimensions';

const REASONS: QuestionReport['reason'][] = [
  'wrong_answer',
  'unclear',
  'outdated',
  'typo',
  'other',
];
const MAX_COMMENT_LENGTH = 500;

/** The report button and its form. The draft stays when the sheet is dismissed. */
export function ReportProblem({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState<QuestionReport['reason'] | null>(null);
  const [comment, setComment] = useState('');
  const closeSheet = (): void => setIsOpen(false);
  const report = useMutation({
    mutationFn: (data: QuestionReport) => api.reportQuestion(question.id, data),
  });

  const sendReport = (): void => {
    if (reason) {
      report.mutate({ questionVersion: question.version, reason, comment: comment.trim() || null });
    }
  };

  if (report.isSuccess) {
    return <Notice tone="success" icon={CheckIcon} message={t('report.sent')} />;
  }
  return (
    <>
      <TextButton
        label={t('report.open')}
        icon={MessageSquareWarningIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          label={t('report.title')}
          onClose={closeSheet}
          footer={
            <>
              <TextField
                label={t('report.comment')}
                multiline
                maxLength={MAX_COMMENT_LENGTH}
                value={comment}
                onChangeText={setComment}
              />
              <ErrorNotice error={report.error} />
              <Button
                label={t('report.send')}
                isDisabled={!reason}
                isLoading={report.isPending}
                onPress={sendReport}
              />
            </>
          }
        >
          <SheetHeader title={t('report.title')} onClose={closeSheet} />
          <View role="radiogroup" aria-label={t('report.title')} style={styles.reasons}>
            {REASONS.map(option => (
              <ChoiceRow
                key={option}
                label={t(`report.reasons.${option}`)}
                isSelected={option === reason}
                onPress={() => setReason(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ reasons: { gap: spacing.sm } });
