import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/atoms/Chip';
import { getRemainingSeconds } from '../../../domain/timer';
import { useClockValue } from '../../../hooks/useClockValue';
import { formatDuration } from '../../../i18n/formatTime';
import type { Tone } from '../../../theme/tones';

export function ResetCountdown({ resetsAt, tone }: { resetsAt: string; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const remainingMinutes = useClockValue(now => Math.ceil(getRemainingSeconds(resetsAt, now) / 60));
  return (
    <Chip
      isLarge
      tone={tone}
      icon={TimerIcon}
      label={t('ranking.resetsIn', { duration: formatDuration(t, remainingMinutes * 60) })}
    />
  );
}
