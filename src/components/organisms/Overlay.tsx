import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { useIsMotionReduced } from '../../context/MotionContext';
import { createStyles } from '../../theme/createStyles';

export interface OverlayProps extends PropsWithChildren {
  /** The dialog's accessible name. */
  label: string;
  onClose(): void;
}

/** A modal layer over a dimmed screen. It is visible while it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const animationType = useIsMotionReduced() ? 'none' : 'fade';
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
        style={styles.backdrop}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
