import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { Button, type ButtonProps } from '../atoms/Button';

/** The fixed row of a screen's main actions. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[layout.wrappingRow, useStyles().footer, { paddingBottom }]}>{children}</View>
  );
}

/** Shares the footer's width, and takes its own line when its label needs one. */
export function FooterButton(props: ButtonProps): ReactElement {
  return <Button {...props} style={useStyles().button} />;
}

const useStyles = createStyles(colors => ({
  footer: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { flexGrow: 1, minWidth: 104, paddingHorizontal: spacing.md },
}));
