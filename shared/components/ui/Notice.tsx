import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { radii, spacing, useTheme, type Tone } from '@/shared/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

const TONE_ICONS = {
  primary: Info,
  selection: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

type NoticeProps = PropsWithChildren<{
  message: string;
  title?: string;
  tone?: Tone;
  /** Reads the notice aloud when it appears. The default for the `error` tone. */
  isAnnounced?: boolean;
  /** A lower cap on the message's text scaling. */
  maxScale?: number;
}>;

export function Notice({
  message,
  title,
  tone = 'selection',
  isAnnounced = tone === 'error',
  maxScale,
  children,
}: NoticeProps) {
  const { colors, isLargeText } = useTheme();
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Row
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      {!isLargeText && <Icon icon={TONE_ICONS[tone]} color={tone} />}
      <Column grow gap="xs">
        {title ? (
          <AppText weight="semibold" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText maxScale={maxScale}>{message}</AppText>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
