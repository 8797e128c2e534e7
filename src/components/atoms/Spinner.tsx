import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/colors';

export function Spinner({ color = 'text' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} />;
}
