import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { CountdownChip } from '../../../components/molecules/CountdownChip';
import { useAccountState } from '../../../context/AccountContext';
import { type ActiveAttempt, countAnswers } from '../../../domain/activeAttempt';
import { useCertification } from '../../../hooks/useCertification';
import { useRootNavigation } from '../../../navigation/routes';
import type { AccountState } from '../../../services/account/AccountStore';
import { createStyles } from '../../../theme/createStyles';
import { radii } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';

interface AttemptSummary extends Pick<ActiveAttempt, 'certificationId' | 'mode' | 'deadlineAt'> {
  length: number;
  answeredCount: number;
}

export function ResumeCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  // Home stays mounted under the runner, so it subscribes only to the values that it shows.
  const summary = useAccountState(useShallow(summarizeActiveAttempt));
  const { code } = useCertification(summary?.certificationId);
  if (!summary) {
    return null;
  }

  const { mode, deadlineAt, length, answeredCount } = summary;
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText weight="semiBold">{`${t(`modes.${mode}`)} · ${code}`}</AppText>
          <SecondaryText>{t('resume.progress', { answeredCount, length })}</SecondaryText>
        </View>
        {deadlineAt ? (
          <CountdownChip deadlineAt={deadlineAt} tone="neutral" />
        ) : (
          <Chip isLarge icon={PauseIcon} label={t('resume.paused')} />
        )}
      </View>
      <ProgressBar fraction={answeredCount / length} color="chart" trackColor="surfaceMuted" />
      <Button
        label={t('resume.resume')}
        icon={PlayIcon}
        tone="selected"
        onPress={() => navigation.navigate('ExamRunner')}
      />
    </Card>
  );
}

function summarizeActiveAttempt({
  activeAttempt,
  activeQuestions,
}: AccountState): AttemptSummary | null {
  if (!activeAttempt) {
    return null;
  }
  const { certificationId, mode, deadlineAt, answers } = activeAttempt;
  const { answeredCount } = countAnswers(answers, activeQuestions);
  return { certificationId, mode, deadlineAt, length: answers.length, answeredCount };
}

const useStyles = createStyles(colors => ({
  card: { borderRadius: radii.hero, borderColor: colors.selected },
}));
