import type { Dispatch } from 'react';

import { findInstrument } from '@/content';
import type { TrayItem } from '@/content/trays';
import { formatInstrumentSize, InstrumentThumbnail } from '@/features/instruments';
import { useSetting } from '@/features/preferences';
import {
  AppPressable,
  AppText,
  Caption,
  Column,
  Row,
  showDialog,
  Stepper,
  type ButtonProps,
} from '@/shared/components/ui';
import { createStyleHook, sizes, spacing, useTheme } from '@/shared/theme';

import { QUANTITY_RANGE } from '../types';
import type { DraftAction } from '../utils/trayDraft';
import { getMoveActions, type RowPosition } from './SortableRow';

const THUMBNAIL_WIDTH = 54;

/** With less width than this at normal text size, the stepper wraps under the name. */
const MIN_DESCRIPTION_WIDTH = 164;

interface CountSheetRowProps {
  item: TrayItem;
  position: RowPosition;
  dispatch: Dispatch<DraftAction>;
}

export function CountSheetRow({ item, position, dispatch }: CountSheetRowProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const units = useSetting('units');
  const { instrumentId, qty } = item;
  const instrument = findInstrument(instrumentId);
  if (!instrument) return null;
  const { name, use } = instrument;
  const size = formatInstrumentSize(instrument, units);

  function showOptions() {
    const moveButtons = getMoveActions(position).map(({ label, toIndex }): ButtonProps => ({
      label,
      variant: 'outlined',
      onPress: () => position.moveRow(position.index, toIndex),
    }));
    const removeButton: ButtonProps = {
      label: 'Remove from tray',
      tone: 'error',
      onPress: () => dispatch({ type: 'removeInstrument', instrumentId }),
    };
    showDialog({ title: name, message: use, actions: [...moveButtons, removeButton] });
  }

  return (
    <Row wrap gap="xs" justify="flex-end" style={styles.row}>
      <AppPressable
        aria-label={`${name}, ${size}, quantity ${qty}`}
        accessibilityHint="Move or remove."
        onPress={showOptions}
        style={styles.description}
      >
        {!isLargeText && <InstrumentThumbnail instrument={instrument} width={THUMBNAIL_WIDTH} />}
        <Column grow>
          <AppText variant="caption" weight="medium">
            {name}
          </AppText>
          <Caption>{size}</Caption>
        </Column>
      </AppPressable>
      <Stepper
        label={name}
        {...QUANTITY_RANGE}
        value={qty}
        onChange={(value) => dispatch({ type: 'setQuantity', instrumentId, qty: value })}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  row: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
  description: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_DESCRIPTION_WIDTH * fontScale,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
