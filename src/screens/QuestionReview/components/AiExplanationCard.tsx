import CrownIcon from 'lucide-react-native/icons/crown';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { ErrorText } from '../../../components/atoms/ErrorText';
import { Heading } from '../../../components/atoms/Heading';
import { Icon } from '../../../components/atoms/Icon';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { HighlightedText } from '../../../components/molecules/HighlightedText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorKey } from '../../../i18n/errorKeys';
import { useRootNavigation } from '../../../navigation/routes';
import { createStyles } from '../../../theme/createStyles';
import { layout } from '../../../theme/layout';
import {
  type AiExplanationInput,
  type AiExplanationState,
  useAiExplanation,
} from '../hooks/useAiExplanation';

export function AiExplanationCard(props: AiExplanationInput): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useAiExplanation(props);
  const { text, limit, remainingCount } = state;
  return (
    <Card style={styles.card}>
      <View style={layout.splitRow}>
        <View style={[layout.tightRow, layout.shrink]}>
          <Icon icon={SparklesIcon} color="ai" />
          <Heading color="ai" style={layout.shrink}>
            {t('ai.title')}
          </Heading>
        </View>
        {remainingCount !== null && (
          <AppText variant="caption" color="ai">
            {t('ai.remaining', { remainingCount, limit })}
          </AppText>
        )}
      </View>
      {text === undefined ? (
        <ExplanationRequest {...state} />
      ) : (
        <>
          <HighlightedText text={text} keywords={props.question.keywords} />
          <SecondaryText variant="caption">{t('ai.disclaimer')}</SecondaryText>
        </>
      )}
    </Card>
  );
}

function ExplanationRequest({
  isLoading,
  error,
  limit,
  remainingCount,
  requestExplanation,
}: AiExplanationState): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRequested, setIsRequested] = useState(false);

  const sendRequest = (): void => {
    setIsRequested(true);
    requestExplanation();
  };

  if (isLoading) {
    return <Skeleton heights={[14, 14, 14, 14]} color="surface" />;
  }
  if (isRequested && remainingCount === 0) {
    return <LimitMessage limit={limit} />;
  }
  if (error && isOnline) {
    return (
      <>
        <ErrorText message={t(getErrorKey(error))} />
        <Button label={t('common.retry')} icon={RotateCcwIcon} tone="ai" onPress={sendRequest} />
      </>
    );
  }
  return (
    <>
      <SecondaryText>{t(isOnline ? 'ai.hint' : 'ai.offline')}</SecondaryText>
      <Button label={t('ai.explain')} tone="ai" isDisabled={!isOnline} onPress={sendRequest} />
    </>
  );
}

function LimitMessage({ limit }: { limit: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  useAnnouncement(t('ai.limitTitle'));
  return (
    <>
      <View role="alert" style={layout.tightStack}>
        <AppText weight="semiBold">{t('ai.limitTitle')}</AppText>
        <SecondaryText>{t('ai.limitMessage', { limit })}</SecondaryText>
      </View>
      <Button
        label={t('ai.upgrade')}
        icon={CrownIcon}
        tone="ai"
        onPress={() => navigation.navigate('Paywall')}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  card: { borderColor: colors.aiSoft, backgroundColor: colors.aiSoft },
}));
