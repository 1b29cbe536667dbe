import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  fontFamilies,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/shared/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** A lower cap on text scaling, for text inside a shape of fixed size. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight = typography[variant].weight,
  maxScale = typography[variant].maxScale,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, fontScale } = useTheme();
  const scale = Math.min(fontScale, maxScale);
  const variantStyle: TextStyle = {
    color: colors[color],
    fontFamily: fontFamilies[weight],
    fontSize: typography[variant].fontSize * scale,
    lineHeight: typography[variant].lineHeight * scale,
    textAlign: align,
    flexShrink: 1,
    minWidth: 0,
  };
  // `fontScale` already includes the system setting.
  return <Text allowFontScaling={false} style={[variantStyle, style]} {...textProps} />;
}

/** Secondary text. */
export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="onSurfaceVariant" {...props} />;
}

export function Heading(props: AppTextProps) {
  return <AppText role="heading" variant="subtitle" weight="semibold" {...props} />;
}
