import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../../components/molecules/ChoiceRow';
import { Notice } from '../../components/molecules/Notice';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { Screen } from '../../components/templates/Screen';
import { ScreenContent } from '../../components/templates/ScreenContent';
import { useAccount, useAccountState } from '../../context/AccountContext';
import { LANGUAGE_NAMES, LOCALES } from '../../i18n/languages';
import { layout } from '../../theme/layout';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { profileSync } = useAccount();
  const selectedLocale = useAccountState(state => state.profile.locale);
  return (
    <Screen>
      <ScreenHeader title={t('profile.language')} />
      <ScreenContent>
        <View role="radiogroup" aria-label={t('profile.language')} style={layout.stack}>
          {LOCALES.map(locale => (
            <ChoiceRow
              key={locale}
              label={LANGUAGE_NAMES[locale]}
              isSelected={locale === selectedLocale}
              onPress={() => profileSync.updatePreferences({ locale })}
            />
          ))}
        </View>
        <Notice tone="neutral" icon={InfoIcon} message={t('profile.languageHint')} />
      </ScreenContent>
    </Screen>
  );
}
