import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppPressable, Caption, Card, Column, Heading, Icon } from '@/shared/components/ui';
import { createStyleHook, radii, shadows, sizes } from '@/shared/theme';

import type { Point } from '../utils/foldGeometry';

/** In drawing units, centered on the origin. */
const VIEW_BOX = { width: 64, height: 37 };
const MARKER_SIZE = 30;

export interface PositionChoice extends Point {
  label: string;
}

interface PositionPickerProps<Position extends string> {
  title: string;
  prompt: string;
  positions: readonly Position[];
  choices: Record<Position, PositionChoice>;
  value: Position | null;
  onChange: (value: Position | null) => void;
}

/** Touch targets over the SVG `children`. Pressing the selected target clears the value. */
export function PositionPicker<Position extends string>(
  props: PropsWithChildren<PositionPickerProps<Position>>,
) {
  const { title, prompt, positions, choices, value, onChange, children } = props;
  const styles = useStyles();
  const { width, height } = VIEW_BOX;
  return (
    <Card>
      <Column>
        <Heading>{title}</Heading>
        <Caption color={value ? 'selection' : 'onSurfaceVariant'}>
          {value ? `${choices[value].label}. Tap it again to remove.` : prompt}
        </Caption>
      </Column>
      <View style={styles.frame}>
        <View role="radiogroup" aria-label={title} style={styles.drawing}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg
              width="100%"
              height="100%"
              viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
            >
              {children}
            </Svg>
          </View>
          {positions.map((position) => {
            const { x, y, label } = choices[position];
            const isSelected = position === value;
            return (
              <AppPressable
                key={position}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => onChange(isSelected ? null : position)}
                style={[
                  styles.target,
                  { left: `${50 + (x / width) * 100}%`, top: `${50 + (y / height) * 100}%` },
                ]}
              >
                <View style={[styles.marker, isSelected && styles.selectedMarker]}>
                  <Icon
                    icon={isSelected ? Check : Plus}
                    color={isSelected ? 'onSelection' : 'selection'}
                    size={18}
                  />
                </View>
              </AppPressable>
            );
          })}
        </View>
      </View>
    </Card>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createStyleHook(({ colors }) => ({
  // Two views, because Yoga applies aspectRatio before maxWidth.
  frame: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  drawing: { width: '100%', aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
  target: {
    ...CENTERED,
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
  },
  marker: {
    ...CENTERED,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.selection,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedMarker: { backgroundColor: colors.selection },
}));
