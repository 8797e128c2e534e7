import PauseIcon from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttemptStarter } from '../../hooks/useAttemptStarter';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../atoms/Button';
import { ConfirmationSheet } from './SheetMessage';

/** Asks what to do with the unfinished attempt when `starter` requests another. */
export function ResumePrompt({ starter }: { starter: AttemptStarter }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (!starter.isBlocked) {
    return null;
  }

  const openRunner = (): void => {
    starter.cancelRequest();
    navigation.navigate('ExamRunner');
  };

  return (
    <ConfirmationSheet
      icon={PauseIcon}
      tone="warning"
      title={t('resume.promptTitle')}
      message={t('resume.promptMessage')}
      onClose={starter.cancelRequest}
    >
      <Button label={t('resume.resume')} onPress={openRunner} />
      <Button
        label={t('resume.discardAndStart')}
        tone="danger"
        onPress={starter.replaceActiveAttempt}
      />
    </ConfirmationSheet>
  );
}
