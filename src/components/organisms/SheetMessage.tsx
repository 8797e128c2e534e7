import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/dimensions';
import type { Tone } from '../../theme/tones';
import { Heading } from '../atoms/Heading';
import { IconTile } from '../atoms/IconTile';
import { SecondaryText } from '../atoms/SecondaryText';
import { Sheet } from './Sheet';

interface SheetMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** A question or a message in a sheet. The children are its buttons. */
export function SheetMessage({
  icon,
  tone,
  title,
  message,
  children,
}: SheetMessageProps): ReactElement {
  return (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Heading variant="subtitle">{title}</Heading>
        <SecondaryText variant="body">{message}</SecondaryText>
      </View>
      {children}
    </>
  );
}

export function ConfirmationSheet({
  onClose,
  ...messageProps
}: SheetMessageProps & { onClose(): void }): ReactElement {
  return (
    <Sheet label={messageProps.title} onClose={onClose}>
      <SheetMessage {...messageProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.sm, marginBottom: spacing.sm } });
