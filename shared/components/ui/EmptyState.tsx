import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/shared/theme';

import { AppText, Heading } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.text}>
        <Heading variant="title" align="center">
          {title}
        </Heading>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxl },
  text: { width: '100%', maxWidth: 320 },
});
