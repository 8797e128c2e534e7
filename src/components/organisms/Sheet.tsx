import { useNavigation } from '@react-navigation/native';
import XIcon from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '../../context/MotionContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { Heading } from '../atoms/Heading';
import { IconButton } from '../atoms/IconButton';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 240;

interface SheetProps extends PropsWithChildren {
  /** The dialog's accessible name. */
  label: string;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  onClose(): void;
}

/**
 * A bottom sheet that is visible while it is mounted. Swap its children to change its content:
 * iOS shows one modal at a time.
 */
export function Sheet({ label, footer, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const animationType = useIsMotionReduced() ? 'none' : 'fade';
  const translateY = useTransitionValue(0, SLIDE_DURATION_MS, SLIDE_DISTANCE);
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const guardStyle = useDoubleTapGuard(label);
  useAnnouncement(label);

  // An expiring attempt opens Results over any screen, and a modal would stay above it.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, guardStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.lg }]}
        />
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
      </KeyboardAvoidingView>
    </Modal>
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
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1 },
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
