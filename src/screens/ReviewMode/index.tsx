import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { HeroCard } from '../../components/atoms/HeroCard';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { PracticeInvitation } from '../../components/organisms/PracticeInvitation';
import { ResumePrompt } from '../../components/organisms/ResumePrompt';
import { SyncPlaceholder } from '../../components/organisms/SyncPlaceholder';
import { Screen } from '../../components/templates/Screen';
import { ScreenContent } from '../../components/templates/ScreenContent';
import { FooterButton, ScreenFooter } from '../../components/templates/ScreenFooter';
import { useAccount } from '../../context/AccountContext';
import { useAttemptStarter } from '../../hooks/useAttemptStarter';
import { useAttempts } from '../../hooks/useAttempts';
import { useCertification } from '../../hooks/useCertification';
import { useOpenMistakes } from '../../hooks/useOpenMistakes';
import { layout } from '../../theme/layout';
import { DomainGroup } from './components/DomainGroup';
import { groupMistakes } from './mistakeGroups';

export function ReviewModeScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const certification = useCertification();
  const attempts = useAttempts();
  const mistakes = useOpenMistakes();
  const starter = useAttemptStarter();
  const groups = useMemo(
    () => groupMistakes(certification, attempts, mistakes ?? []),
    [certification, attempts, mistakes],
  );
  const hasMistakes = mistakes !== null && mistakes.length > 0;

  return (
    <Screen>
      <ScreenHeader title={t('mistakes.title')} />
      <ScreenContent hasFooter={hasMistakes} onRefresh={account.syncAccount}>
        {mistakes ? (
          <>
            {hasMistakes ? (
              <MistakeCountCard mistakeCount={mistakes.length} />
            ) : (
              <PracticeInvitation
                icon={CircleCheckIcon}
                title={t('mistakes.emptyTitle')}
                message={t('mistakes.emptyMessage')}
              />
            )}
            {groups.map((group, index) => (
              <DomainGroup
                key={group.domain.id}
                group={group}
                starter={starter}
                isInitiallyExpanded={index === 0}
              />
            ))}
          </>
        ) : (
          <SyncPlaceholder skeletonHeights={[100, 220, 68, 68]} />
        )}
      </ScreenContent>
      {hasMistakes && (
        <ScreenFooter>
          <FooterButton
            label={t('mistakes.redo')}
            icon={RotateCcwIcon}
            isLoading={starter.startingRequest?.mode === 'review'}
            onPress={() => starter.requestAttempt({ mode: 'review' })}
          />
        </ScreenFooter>
      )}
      <ResumePrompt starter={starter} />
    </Screen>
  );
}

function MistakeCountCard({ mistakeCount }: { mistakeCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <AppText variant="display" color="accent">
        {mistakeCount}
      </AppText>
      <View style={layout.fill}>
        <AppText variant="heading" color="onBrand">
          {t('mistakes.leftToClear', { count: mistakeCount })}
        </AppText>
        <AppText variant="label" color="onBrandSecondary">
          {t('mistakes.rule')}
        </AppText>
      </View>
    </HeroCard>
  );
}
