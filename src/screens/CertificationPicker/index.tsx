import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Heading } from '../../components/atoms/Heading';
import { SecondaryText } from '../../components/atoms/SecondaryText';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { SyncPlaceholder } from '../../components/organisms/SyncPlaceholder';
import { Screen } from '../../components/templates/Screen';
import { ScreenContent } from '../../components/templates/ScreenContent';
import { FooterButton, ScreenFooter } from '../../components/templates/ScreenFooter';
import { useAccount, useAccountState } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { getErrorKey } from '../../i18n/errorKeys';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { CertificationCard } from './components/CertificationCard';

/** A new user's first screen, and the same choice opened from Profile. */
export function CertificationPickerScreen({
  route,
  navigation,
}: RootScreenProps<'ChooseCertification' | 'ChangeCertification'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const certifications = useAccountState(state => state.certifications);
  const [selectedId, setSelectedId] = useState(account.store.state.profile.certificationId);
  const isChange = route.name === 'ChangeCertification';

  const save = useMutation({
    mutationFn: (certificationId: string) => account.selectCertification(certificationId),
    onError: error => showToast(t(getErrorKey(error))),
  });

  const saveSelection = (): void => {
    if (selectedId) {
      save.mutate(selectedId, { onSuccess: () => isChange && navigation.goBack() });
    }
  };

  return (
    <Screen>
      {isChange && <ScreenHeader title={t('profile.certification')} />}
      <ScreenContent hasFooter>
        {isChange ? (
          <SecondaryText variant="body">{t('picker.changeHint')}</SecondaryText>
        ) : (
          <View style={styles.introduction}>
            <Heading variant="title">{t('picker.title')}</Heading>
            <SecondaryText variant="body">{t('picker.hint')}</SecondaryText>
          </View>
        )}
        {certifications ? (
          <View role="radiogroup" aria-label={t('profile.certification')} style={layout.stack}>
            {certifications.map(certification => (
              <CertificationCard
                key={certification.id}
                certification={certification}
                isSelected={certification.id === selectedId}
                onPress={() => setSelectedId(certification.id)}
              />
            ))}
          </View>
        ) : (
          <SyncPlaceholder skeletonHeights={[230, 230]} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <FooterButton
          label={t(isChange ? 'common.save' : 'common.continue')}
          isDisabled={!selectedId}
          isLoading={save.isPending}
          onPress={saveSelection}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginTop: spacing.lg, marginBottom: spacing.md },
});
