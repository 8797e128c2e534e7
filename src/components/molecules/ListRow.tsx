import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { SecondaryText } from '../atoms/SecondaryText';
import { Touchable, type TouchableProps } from '../atoms/Touchable';

interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  titleVariant?: TextVariant;
  leading?: ReactNode;
  /** Defaults to a chevron. Pass null for nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  titleVariant,
  leading,
  trailing = <Icon icon={ChevronRightIcon} color="textSecondary" />,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={[layout.row, styles.row]}>
      {leading}
      <View style={layout.fill}>
        <AppText variant={titleVariant} weight="semiBold" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && <SecondaryText>{subtitle}</SecondaryText>}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 60, paddingVertical: 11 } });
