import FlagIcon from 'lucide-react-native/icons/flag';
import XIcon from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { IconButton } from '../../../components/atoms/IconButton';
import { CountdownChip } from '../../../components/molecules/CountdownChip';
import { useAccount } from '../../../context/AccountContext';
import type { ActiveAttempt } from '../../../domain/activeAttempt';
import { layout } from '../../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';

interface RunnerToolbarProps extends Pick<ActiveAttempt, 'mode' | 'deadlineAt'> {
  isFlagged: boolean;
  onClose(): void;
}

export const RunnerToolbar = memo(function RunnerToolbar({
  mode,
  deadlineAt,
  isFlagged,
  onClose,
}: RunnerToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { exam } = useAccount();
  return (
    <View style={layout.tightRow}>
      <IconButton icon={XIcon} tone="onBrand" label={t('runner.close')} onPress={onClose} />
      <View style={[layout.fill, layout.center]}>
        {deadlineAt ? (
          <CountdownChip deadlineAt={deadlineAt} tone="onBrand" />
        ) : (
          <AppText weight="semiBold" color="onBrand" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`modes.${mode}`)}
          </AppText>
        )}
      </View>
      <IconButton
        role="switch"
        aria-checked={isFlagged}
        icon={FlagIcon}
        tone={isFlagged ? 'flag' : 'onBrand'}
        label={t('runner.flag')}
        onPress={() => exam.setFlag(!isFlagged)}
      />
    </View>
  );
});
