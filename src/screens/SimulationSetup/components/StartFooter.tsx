import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResumePrompt } from '../../../components/organisms/ResumePrompt';
import { FooterButton, ScreenFooter } from '../../../components/templates/ScreenFooter';
import { useAttemptStarter } from '../../../hooks/useAttemptStarter';
import type { AttemptRequest } from '../../../services/account/ExamService';

export function StartFooter({
  request,
  isDisabled,
}: {
  request: AttemptRequest;
  isDisabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const starter = useAttemptStarter();
  return (
    <>
      <ScreenFooter>
        <FooterButton
          label={t('setup.start')}
          icon={PlayIcon}
          isDisabled={isDisabled}
          isLoading={starter.startingRequest !== null}
          onPress={() => starter.requestAttempt(request)}
        />
      </ScreenFooter>
      <ResumePrompt starter={starter} />
    </>
  );
}
