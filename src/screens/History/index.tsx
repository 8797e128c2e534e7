import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SecondaryText } from '../../components/atoms/SecondaryText';
import { AttemptRow } from '../../components/molecules/AttemptRow';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { SyncNotice } from '../../components/organisms/SyncNotice';
import { Screen } from '../../components/templates/Screen';
import { ScreenList } from '../../components/templates/ScreenList';
import { useAccount } from '../../context/AccountContext';
import { useAttempts } from '../../hooks/useAttempts';
import { useCertification } from '../../hooks/useCertification';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { code } = useCertification();
  const attempts = useAttempts();
  const newestFirst = useMemo(() => [...attempts].reverse(), [attempts]);
  return (
    <Screen>
      <ScreenHeader
        title={t('history.title')}
        trailing={
          <SecondaryText>{`${t('history.count', { count: attempts.length })} · ${code}`}</SecondaryText>
        }
      />
      <ScreenList
        header={<SyncNotice />}
        items={newestFirst}
        getKey={attempt => attempt.id}
        renderRow={attempt => <AttemptRow attempt={attempt} />}
        onRefresh={account.syncAccount}
      />
    </Screen>
  );
}
