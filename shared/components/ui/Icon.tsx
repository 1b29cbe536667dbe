import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type ColorName, type Tone } from '@/shared/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, color = 'onSurface', size = 20, isFilled }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Container`];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
