import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { radii, spacing, useTheme } from '@/shared/theme';

import { formatCountdown, getRemainingSec } from '../utils/timer';

/** Well under a second, so that interval drift never skips a displayed second. */
const POLL_INTERVAL_MS = 250;
const WARNING_THRESHOLD_SEC = 15 * 60;
const URGENT_THRESHOLD_SEC = 5 * 60;

const TONE_ANNOUNCEMENTS = {
  success: null,
  warning: 'Less than 15 minutes left',
  error: 'Less than 5 minutes left',
};

function getTimerTone(remainingSec: number): keyof typeof TONE_ANNOUNCEMENTS {
  if (remainingSec < URGENT_THRESHOLD_SEC) return 'error';
  return remainingSec < WARNING_THRESHOLD_SEC ? 'warning' : 'success';
}

interface CountdownTimerProps {
  startedAt: number;
  timeLimitSec: number;
}

/** Holds the ticking state itself, so that a tick renders nothing else. */
export function CountdownTimer({ startedAt, timeLimitSec }: CountdownTimerProps) {
  const { colors } = useTheme();
  const [remainingSec, setRemainingSec] = useState(() =>
    getRemainingSec({ startedAt, timeLimitSec }, Date.now()),
  );
  useEffect(() => {
    const intervalId = setInterval(() => {
      setRemainingSec(getRemainingSec({ startedAt, timeLimitSec }, Date.now()));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [startedAt, timeLimitSec]);

  const tone = getTimerTone(remainingSec);
  const countdown = formatCountdown(remainingSec);
  useAnnouncement(TONE_ANNOUNCEMENTS[tone]);
  return (
    <Row
      accessible
      role="timer"
      aria-label={`Time left ${countdown}`}
      style={[styles.timer, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon icon={Timer} color={tone} size={18} />
      <AppText weight="semibold" color={tone} maxScale={1.2} style={styles.digits}>
        {countdown}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: { minHeight: 40, paddingHorizontal: spacing.md, borderRadius: radii.capsule },
  // Poppins has proportional digits; a minimum width keeps the capsule from shifting each second.
  digits: { minWidth: 60 },
});
