import PlayIcon from 'lucide-react-native/icons/play';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import ZapIcon from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { IconTile } from '../../../components/atoms/IconTile';
import { Spinner } from '../../../components/atoms/Spinner';
import { Touchable } from '../../../components/atoms/Touchable';
import { ListCard } from '../../../components/molecules/ListCard';
import { ListRow } from '../../../components/molecules/ListRow';
import { ResumePrompt } from '../../../components/organisms/ResumePrompt';
import { QUICK_PRACTICE_LENGTH } from '../../../domain/draw';
import { useAttemptStarter } from '../../../hooks/useAttemptStarter';
import { useOpenMistakes } from '../../../hooks/useOpenMistakes';
import { useRootNavigation } from '../../../navigation/routes';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';

export function PracticeActions(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const starter = useAttemptStarter();
  const mistakeCount = useOpenMistakes()?.length;
  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('SimulationSetup')}
        style={[layout.row, styles.simulation]}
      >
        <View style={layout.fill}>
          <AppText variant="heading" color="onAccent">
            {t('home.startSimulation')}
          </AppText>
          <AppText variant="label" color="onAccent">
            {t('home.simulationHint')}
          </AppText>
        </View>
        <View style={[layout.center, styles.playCircle]}>
          <Icon icon={PlayIcon} color="accent" size={18} />
        </View>
      </Touchable>
      <ListCard>
        <ListRow
          title={t('home.quickPractice', { length: QUICK_PRACTICE_LENGTH })}
          subtitle={t('home.quickPracticeHint')}
          leading={<IconTile icon={ZapIcon} tone="accentSoft" />}
          trailing={starter.startingRequest ? <Spinner /> : undefined}
          onPress={() => starter.requestAttempt({ mode: 'quick' })}
        />
        <ListRow
          title={
            mistakeCount === undefined
              ? t('mistakes.title')
              : t('home.reviewMistakes', { mistakeCount })
          }
          subtitle={t('home.reviewMistakesHint')}
          leading={<IconTile icon={RotateCcwIcon} tone="warning" />}
          onPress={() => navigation.navigate('ReviewMode')}
        />
      </ListCard>
      <ResumePrompt starter={starter} />
    </>
  );
}

const useStyles = createStyles(colors => ({
  simulation: {
    paddingVertical: 18,
    paddingLeft: 20,
    paddingRight: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.accent,
  },
  playCircle: { width: 44, height: 44, borderRadius: radii.pill, backgroundColor: colors.onAccent },
}));
