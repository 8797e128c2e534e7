import PauseIcon from 'lucide-react-native/icons/pause';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { TextButton } from '../../../components/atoms/TextButton';
import { SheetMessage } from '../../../components/organisms/SheetMessage';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes';

export function LeaveConfirmation({
  isTimed,
  onStay,
}: {
  isTimed: boolean;
  onStay(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { exam } = useAccount();
  const navigation = useRootNavigation();

  const discardAttempt = (): void => {
    exam.discardAttempt();
    navigation.popToTop();
  };

  return (
    <SheetMessage
      icon={isTimed ? TimerIcon : PauseIcon}
      tone="warning"
      title={t('runner.leaveTitle')}
      message={t(isTimed ? 'runner.leaveTimed' : 'runner.leaveUntimed')}
    >
      <Button label={t('runner.stay')} onPress={onStay} />
      <Button
        label={t(isTimed ? 'runner.leave' : 'runner.pauseAndLeave')}
        tone="neutral"
        onPress={() => navigation.popToTop()}
      />
      <TextButton
        label={t('runner.discard')}
        variant="body"
        color="danger"
        onPress={discardAttempt}
      />
    </SheetMessage>
  );
}
