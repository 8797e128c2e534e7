import InfoIcon from 'lucide-react-native/icons/info';
import TimerIcon from 'lucide-react-native/icons/timer';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Heading } from '../../components/atoms/Heading';
import { ListCard } from '../../components/molecules/ListCard';
import { Notice } from '../../components/molecules/Notice';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { Screen } from '../../components/templates/Screen';
import { ScreenContent } from '../../components/templates/ScreenContent';
import { useAccountState } from '../../context/AccountContext';
import { FREE_SIMULATION_LENGTHS } from '../../domain/draw';
import { getTimeLimitSeconds, SECONDS_PER_QUESTION } from '../../domain/timer';
import { useCertification } from '../../hooks/useCertification';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useQuestionPool } from '../../hooks/useQuestionPool';
import type { RootScreenProps } from '../../navigation/routes';
import { canStartOffline } from '../../services/account/selectors';
import { spacing } from '../../theme/dimensions';
import { DomainQuotas } from './components/DomainQuotas';
import { LengthOption } from './components/LengthOption';
import { StartFooter } from './components/StartFooter';

const DEFAULT_LENGTH = 20;

export function SimulationSetupScreen({
  navigation,
}: RootScreenProps<'SimulationSetup'>): ReactElement {
  const { t } = useTranslation();
  const certification = useCertification();
  const { fullLength, timeLimitMin } = certification;
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const hasDownload = useAccountState(state => canStartOffline(state, isPremium));
  const poolSize = useQuestionPool()?.length ?? Infinity;
  const [freeLength, setFreeLength] = useState(DEFAULT_LENGTH);
  // Also set while it is locked, so that it is selected after a purchase.
  const [isFullLengthChosen, setIsFullLengthChosen] = useState(false);
  const [timed, setTimed] = useState(true);

  const isLocked = (optionLength: number): boolean => optionLength === fullLength && !isPremium;
  const length = isFullLengthChosen && isPremium ? fullLength : freeLength;
  const needsConnection = !isOnline && !hasDownload;

  const chooseLength = (optionLength: number): void => {
    setIsFullLengthChosen(optionLength === fullLength);
    if (optionLength !== fullLength) {
      setFreeLength(optionLength);
    } else if (!isPremium) {
      navigation.navigate('Paywall');
    }
  };

  return (
    <Screen>
      <ScreenHeader title={t('setup.title')} />
      <ScreenContent hasFooter>
        {needsConnection && <Notice icon={WifiOffIcon} message={t('errors.connectToStart')} />}
        <Heading>{t('setup.length')}</Heading>
        <View role="radiogroup" aria-label={t('setup.length')} style={styles.lengths}>
          {[...FREE_SIMULATION_LENGTHS, fullLength].map(optionLength => (
            <LengthOption
              key={optionLength}
              length={optionLength}
              timeLimitSeconds={timed ? getTimeLimitSeconds(optionLength, timeLimitMin) : null}
              isSelected={optionLength === length}
              isLocked={isLocked(optionLength)}
              onPress={() => chooseLength(optionLength)}
            />
          ))}
        </View>
        {poolSize < length && (
          <Notice icon={InfoIcon} message={t('setup.smallPool', { count: poolSize })} />
        )}
        <ListCard>
          <SwitchRow
            icon={TimerIcon}
            title={t('setup.timer')}
            subtitle={
              timed ? t('setup.timerOn', { seconds: SECONDS_PER_QUESTION }) : t('setup.timerOff')
            }
            isOn={timed}
            onChange={setTimed}
          />
        </ListCard>
        {timed && length === fullLength && (
          <Notice
            tone="neutral"
            icon={InfoIcon}
            message={t('setup.realExam', { minutes: timeLimitMin })}
          />
        )}
        <Heading style={styles.laterHeading}>{t('setup.expect')}</Heading>
        <DomainQuotas certification={certification} length={Math.min(length, poolSize)} />
      </ScreenContent>
      <StartFooter request={{ mode: 'simulation', length, timed }} isDisabled={needsConnection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lengths: { flexDirection: 'row', gap: 10 },
  laterHeading: { marginTop: spacing.sm },
});
