import type { FoldSide, WrapMethod } from '@/content/trays';
import { AppText, Caption, Column, Row } from '@/shared/components/ui';
import { createStyleHook, radii, spacing } from '@/shared/theme';

import { getCorrectFoldOrder, getOrderedSteps } from '../utils/foldOrder';
import { FoldDrawing } from './FoldDrawing';

const DRAWING_SIZE = 120;

interface FoldSequenceProps {
  method: WrapMethod;
  /** Defaults to the technique's own order. */
  foldOrder?: readonly FoldSide[];
}

/** The wrap after each fold in turn. */
export function FoldSequence({ method, foldOrder }: FoldSequenceProps) {
  const styles = useStyles();
  const sides = foldOrder ?? getCorrectFoldOrder(method);
  return (
    <Column gap="sm">
      <Row wrap align="stretch">
        {getOrderedSteps(method, sides).map(({ title }, index) => (
          <Column
            key={title}
            accessible
            role="img"
            aria-label={`Fold ${index + 1}: ${title}`}
            align="center"
            gap="xs"
            style={styles.tile}
          >
            <FoldDrawing method={method} sides={sides.slice(0, index + 1)} size={DRAWING_SIZE} />
            <AppText variant="caption" weight="medium" align="center">
              {index + 1}. {title}
            </AppText>
          </Column>
        ))}
      </Row>
      <Caption>Left and right may come in either order. Then tape the pack and label it.</Caption>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: DRAWING_SIZE + spacing.lg,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
