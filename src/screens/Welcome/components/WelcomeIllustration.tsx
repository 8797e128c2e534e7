import ZapIcon from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { Chip } from '../../../components/atoms/Chip';
import { RankBadge } from '../../../components/atoms/RankBadge';
import { XP_PER_CORRECT_ANSWER } from '../../../domain/scoring';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { lightColors } from '../../../theme/colors';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';

const OPTION_TOPS = [56, 100, 144];
const CORRECT_OPTION_TOP = 100;

export function WelcomeIllustration(): ReactElement | null {
  const { t } = useTranslation();
  if (useScreenSize().isShort) {
    return null;
  }
  return (
    <View aria-hidden style={[layout.center, styles.container]}>
      <View>
        <View style={styles.card}>
          <QuestionCardDrawing />
        </View>
        <View style={styles.badge}>
          <RankBadge rankId="gold" size={84} />
        </View>
        <View style={styles.chip}>
          <Chip
            isLarge
            tone="accent"
            maxFontScale={1}
            icon={ZapIcon}
            label={t('format.xpGain', { xp: XP_PER_CORRECT_ANSWER })}
          />
        </View>
      </View>
    </View>
  );
}

/** Uses the light colors in both schemes, because it is drawn on the brand gradient. */
function QuestionCardDrawing(): ReactElement {
  const { surface, text, border, borderStrong, success, successSoft } = lightColors;
  return (
    <Svg width={250} height={194}>
      <Rect width={250} height={194} rx={22} fill={surface} />
      <Path d="M20 22h190M20 39h122" stroke={text} strokeWidth={8} strokeLinecap="round" />
      {OPTION_TOPS.map(top => {
        const isCorrect = top === CORRECT_OPTION_TOP;
        return (
          <G key={top} transform={`translate(16 ${top})`} fill="none" strokeLinecap="round">
            <Rect
              width={218}
              height={35}
              rx={11}
              fill={isCorrect ? successSoft : surface}
              stroke={isCorrect ? success : border}
            />
            <Circle
              cx={19}
              cy={17.5}
              r={8}
              stroke={isCorrect ? success : borderStrong}
              strokeWidth={1.8}
            />
            {isCorrect && <Path d="M15.5 17.7l2.5 2.5 4.5-5" stroke={success} strokeWidth={1.8} />}
            <Path d="M44 17.5h98" stroke={isCorrect ? success : border} strokeWidth={8} />
          </G>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: spacing.xl },
  card: { transform: [{ translateX: -22 }, { rotate: '-5deg' }] },
  badge: { position: 'absolute', top: -28, right: -28, transform: [{ rotate: '10deg' }] },
  chip: { position: 'absolute', top: 112, right: -30, transform: [{ rotate: '5deg' }] },
});
