import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { Button, type ButtonProps } from '../atoms/Button';
import { Heading } from '../atoms/Heading';
import { SecondaryText } from '../atoms/SecondaryText';
import { StateIllustration } from './StateIllustration';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** The empty, offline or error state of a screen. */
export function StateMessage({ icon, title, message, action }: StateMessageProps): ReactElement {
  return (
    <View style={[layout.center, styles.container]}>
      <StateIllustration icon={icon} />
      <View style={styles.texts}>
        <Heading align="center">{title}</Heading>
        <SecondaryText variant="body" align="center">
          {message}
        </SecondaryText>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  texts: { gap: 6, alignSelf: 'stretch' },
});
