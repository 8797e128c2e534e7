import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../theme/ThemeContext';
import { radii } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { type Tone, tones } from '../../theme/tones';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { TextButton } from '../atoms/TextButton';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Notice({
  message,
  icon = CircleAlertIcon,
  tone = 'warning',
  action,
}: NoticeProps): ReactElement {
  const { background, foreground } = tones[tone];
  useAnnouncement(message);
  return (
    <View
      role="alert"

      style={[layout.tightRow, styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <View style={[layout.fill, layout.splitRow]}>
        <AppText variant="label" weight="semiBold" color={foreground} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color="text" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.tile },
  message: { flexGrow: 1, flexBasis: 200 },
  // The touch target extends into the notice's padding.
  action: { marginVertical: -10 },
});
