import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import type { TextVariant } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: ColorName;
  variant?: TextVariant;
  isLoading?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'textSecondary',
  variant = 'label',
  isLoading,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[layout.tightRow, styles.button]}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant={variant} weight="semiBold" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
  },
});
