import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/ThemeContext';
import { spacing } from '../../theme/dimensions';

export interface ScrollLayoutOptions {
  /** A `BrandHeader` that scrolls with the content. */
  hero?: ReactNode;
  /** Whether a `ScreenFooter` below the content covers the bottom safe area. */
  hasFooter?: boolean;
  /** Enables pull to refresh. It must not reject. */
  onRefresh?(): Promise<unknown>;
}

/** Returns the props that a screen's scroll view and list have in common. */
export function useScrollLayout({
  hero,
  hasFooter,
  onRefresh,
}: ScrollLayoutOptions): Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'refreshControl'
> {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshContent = async (): Promise<void> => {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  };

  const paddingBottom = spacing.lg + (hasFooter ? 0 : (tabBarHeight ?? insets.bottom));
  return {
    // Overscroll on iOS shows the header's color above the content and the background below it.
    style: hero
      ? { backgroundImage: `linear-gradient(${colors.brand} 50%, ${colors.background} 50%)` }
      : undefined,
    contentContainerStyle: { flexGrow: 1, paddingBottom, backgroundColor: colors.background },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={hero ? colors.onBrand : colors.textSecondary}
      />
    ),
  };
}
