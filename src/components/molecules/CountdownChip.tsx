import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemainingSeconds } from '../../domain/timer';
import { useClockValue } from '../../hooks/useClockValue';
import { formatCountdown } from '../../i18n/formatTime';
import type { Tone } from '../../theme/tones';
import { Chip } from '../atoms/Chip';

const WARNING_SECONDS = 5 * 60;
const CRITICAL_SECONDS = 60;

/** The only component that re-renders when an attempt's timer ticks. */
export function CountdownChip({
  deadlineAt,
  tone,
}: {
  deadlineAt: string;
  tone: Tone;
}): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useClockValue(now => getRemainingSeconds(deadlineAt, now));
  const time = formatCountdown(remainingSeconds);
  return (
    <Chip
      isLarge
      role="timer"
      aria-label={t('runner.timeLeft', { time })}
      icon={TimerIcon}
      label={time}
      tone={getUrgencyTone(remainingSeconds) ?? tone}
    />
  );
}

function getUrgencyTone(remainingSeconds: number): Tone | null {
  if (remainingSeconds < CRITICAL_SECONDS) {
    return 'critical';
  }
  return remainingSeconds < WARNING_SECONDS ? 'flag' : null;
}
