import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/dimensions';
import type { Tone } from '../../theme/tones';
import { Heading } from '../atoms/Heading';
import { IconTile } from '../atoms/IconTile';
import { SecondaryText } from '../atoms/SecondaryText';
import { Sheet } from './Sheet';

interface ConfirmationProps extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** The content of a sheet that asks a question. The children are its buttons. */
export function Confirmation({
  icon,
  tone,
  title,
  message,
  children,
}: ConfirmationProps): ReactElement {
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
  ...confirmationProps
}: ConfirmationProps & { onClose(): void }): ReactElement {
  return (
    <Sheet label={confirmationProps.title} onClose={onClose}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.sm, marginBottom: spacing.sm } });
