import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Circle, Svg } from 'react-native-svg';

import { useColors } from '../../theme/ThemeContext';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/dimensions';
import { getBrandGradient } from '../../theme/gradients';
import { layout } from '../../theme/layout';
import { Screen } from './Screen';

const RING_RADII = [110, 180, 250, 320];

interface HeroSheetScreenProps extends PropsWithChildren {
  sheet: ReactNode;
  /** Scrolls the sheet into view, for a message that appears in it. */
  hasMessage?: boolean;
}

/** A full-height brand gradient, with `sheet` as a panel along its bottom edge. */
export function HeroSheetScreen({
  children,
  sheet,
  hasMessage,
}: HeroSheetScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  const keepSheetAboveKeyboard = useCallback(() => {
    if (Keyboard.isVisible()) {
      scrollView.current?.scrollToEnd();
    }
  }, []);

  // iOS resizes the scroll view before this event and Android after it, so both trigger the scroll.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', keepSheetAboveKeyboard);
    return () => subscription.remove();
  }, [keepSheetAboveKeyboard]);

  return (
    <Screen isBranded>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScrollView
          ref={scrollView}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          onLayout={keepSheetAboveKeyboard}
          onContentSizeChange={() => hasMessage && scrollView.current?.scrollToEnd()}
          contentContainerStyle={styles.content}
        >
          <View aria-hidden style={styles.rings}>
            <Svg width={644} height={644}>
              {RING_RADII.map(radius => (
                <Circle
                  key={radius}
                  cx={322}
                  cy={322}
                  r={radius}
                  fill="none"
                  stroke={colors.onBrand}
                  strokeOpacity={0.07}
                  strokeWidth={1.5}
                />
              ))}
            </Svg>
          </View>
          <View style={styles.hero}>{children}</View>
          <View style={[styles.sheet, { paddingBottom }]}>{sheet}</View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  content: { ...getBrandGradient(colors), flexGrow: 1, overflow: 'hidden' },
  rings: { position: 'absolute', top: 50, right: -232 },
  hero: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: 20,
  },
  sheet: {
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
