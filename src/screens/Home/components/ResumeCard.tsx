import { useIsFocused } from '@react-navigation/native';
import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { CountdownChip } from '../../../components/molecules/CountdownChip';
import { useAccountState } from '../../../context/AccountContext';
import { countAnswers } from '../../../domain/activeAttempt';
import { useCertification } from '../../../hooks/useCertification';
import { useRootNavigation } from '../../../navigation/routes';
import { createStyles } from '../../../theme/createStyles';
import { radii } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';

export function ResumeCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  // Home stays mounted under the runner, where it must not re-render on each answer.
  const isFocused = useIsFocused();
  const attempt = useAccountState(state => (isFocused ? state.activeAttempt : null));
  const { code } = useCertification(attempt?.certificationId);
  if (!attempt) {
    return null;
  }

  const { length } = attempt.answers;
  const { answeredCount } = countAnswers(attempt.answers);
  return (
    <Card style={styles.card}>
      <View style={layout.splitRow}>
        <View style={layout.shrink}>
          <AppText weight="semiBold">{`${t(`modes.${attempt.mode}`)} · ${code}`}</AppText>
          <SecondaryText>{t('resume.progress', { answeredCount, length })}</SecondaryText>
        </View>
        {attempt.deadlineAt ? (
          <CountdownChip deadlineAt={attempt.deadlineAt} tone="neutral" />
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

const useStyles = createStyles(colors => ({
  card: { borderRadius: radii.hero, borderColor: colors.selected },
}));
