import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTransitionValue } from '../../hooks/useTransitionValue';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { Heading } from '../atoms/Heading';
import { IconButton } from '../atoms/IconButton';
import { Overlay, type OverlayProps } from './Overlay';

const RISE_DISTANCE = 160;
const RISE_DURATION_MS = 240;

/** A bottom sheet. Swap its children to change its content: iOS shows one modal at a time. */
export function Sheet({
  children,
  footer,
  ...overlayProps
}: OverlayProps & { footer?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useTransitionValue(0, RISE_DURATION_MS, RISE_DISTANCE);
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  return (
    <Overlay {...overlayProps}>
      <View style={[styles.spacer, { minHeight: insets.top + spacing.lg }]} />
      <Animated.View style={[styles.sheet, { paddingBottom, transform: [{ translateY }] }]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

export function SheetHeader({ title, onClose }: { title: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Heading style={layout.fill}>{title}</Heading>
      <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  spacer: { flexGrow: 1, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingVertical: spacing.xs },
}));
