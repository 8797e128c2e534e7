import type { LucideIcon } from 'lucide-react-native';
import ZapIcon from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QUICK_PRACTICE_LENGTH } from '../../domain/draw';
import { useAttemptStarter } from '../../hooks/useAttemptStarter';
import { StateMessage } from '../molecules/StateMessage';
import { ResumePrompt } from './ResumePrompt';

interface PracticeInvitationProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** An empty state whose action starts a quick practice. */
export function PracticeInvitation(props: PracticeInvitationProps): ReactElement {
  const { t } = useTranslation();
  const starter = useAttemptStarter();
  const action = {
    label: t('home.quickPractice', { length: QUICK_PRACTICE_LENGTH }),
    icon: ZapIcon,
    isLoading: starter.startingRequest !== null,
    onPress: () => starter.requestAttempt({ mode: 'quick' }),
  };
  return (
    <>
      <StateMessage {...props} action={action} />
      <ResumePrompt starter={starter} />
    </>
  );
}
