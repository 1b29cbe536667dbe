import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Caption,
  Column,
  Icon,
  IconTile,
  ListCard,
  PressableCard,
  Row,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

interface ActionTileProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isLocked?: boolean;
  onPress: () => void;
}

export function ActionTile(props: ActionTileProps) {
  const { icon, title, subtitle, isLocked, onPress } = props;
  if (useTheme().isLargeText) return <ListCard {...props} />;
  return (
    <PressableCard
      aria-label={`${title}, ${subtitle}${isLocked ? ', locked' : ''}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Row justify="space-between" align="flex-start">
        <IconTile icon={icon} />
        {isLocked && <Icon icon={Lock} color="onSurfaceVariant" />}
      </Row>
      <Column>
        <AppText variant="subtitle">{title}</AppText>
        <Caption>{subtitle}</Caption>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
