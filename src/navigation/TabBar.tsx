import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import HouseIcon from 'lucide-react-native/icons/house';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/atoms/AppText';
import { Icon } from '../components/atoms/Icon';
import { Touchable } from '../components/atoms/Touchable';
import { useTransitionValue } from '../hooks/useTransitionValue';
import { createStyles } from '../theme/createStyles';
import { radii, sizes, spacing } from '../theme/dimensions';
import { getBackgroundFade } from '../theme/gradients';
import { layout } from '../theme/layout';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: HouseIcon,
  Ranking: TrophyIcon,
  Progress: ChartLineIcon,
  Profile: UserRoundIcon,
};

/** React Native maps the `tab` role to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const BAR_MARGIN = 14;
const BAR_PADDING = 9;
const ACTIVE_TAB_WIDTH = 128;
const SLIDE_DURATION_MS = 200;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const innerWidth = useWindowDimensions().width - 2 * (BAR_MARGIN + BAR_PADDING);
  const inactiveTabWidth = (innerWidth - ACTIVE_TAB_WIDTH) / (state.routes.length - 1);
  const translateX = useTransitionValue(state.index * inactiveTabWidth, SLIDE_DURATION_MS);

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View role="tablist" style={styles.bar}>
        <Animated.View style={[styles.pill, { transform: [{ translateX }] }]} />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={t(`tabs.${name}`)}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={[layout.tightRow, layout.center, isActive ? styles.activeTab : layout.fill]}
            >
              <Icon
                icon={TAB_ICONS[name]}
                color={isActive ? 'onAccent' : 'onBrandSecondary'}
                size={21}
              />
              {isActive && (
                <AppText
                  variant="label"
                  weight="bold"
                  color="onAccent"
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {t(`tabs.${name}`)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: BAR_MARGIN,
    ...getBackgroundFade(colors),
  },
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: BAR_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.brandDark,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  pill: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    width: ACTIVE_TAB_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  activeTab: { width: ACTIVE_TAB_WIDTH },
}));
