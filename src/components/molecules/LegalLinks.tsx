import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { sizes, spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { SecondaryText } from '../atoms/SecondaryText';
import { Touchable } from '../atoms/Touchable';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map(page => (
        <Touchable
          key={page}
          role="link"
          onPress={() => openUrl(`/${page}`)}
          style={[layout.center, styles.link]}
        >
          <SecondaryText variant="caption" weight="semiBold" style={styles.label}>
            {t(`common.${page}`)}
          </SecondaryText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the touch targets overlap the surrounding small print.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginVertical: -10,
    zIndex: 1,
  },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  label: { textDecorationLine: 'underline' },
});
