import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type Dispatch, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { findInstrument } from '@/content';
import type { TrayItem } from '@/content/trays';
import { useSetting } from '@/features/preferences';
import {
  Button,
  Caption,
  ChipGroup,
  EmptyState,
  Heading,
  Row,
  Section,
  ToolDisclaimer,
} from '@/shared/components/ui';
import { spacing } from '@/shared/theme';

import { CONTAINER_IDS, type TrayDraft } from '../types';
import type { DraftAction } from '../utils/trayDraft';
import { CONTAINERS, formatWeight } from '../utils/trayWeight';
import { CountSheetRow } from './CountSheetRow';
import { InstrumentPickerSheet } from './InstrumentPickerSheet';
import { SortableList } from './SortableList';
import type { RowPosition } from './SortableRow';

const ESTIMATED_ROW_HEIGHT = 64;

export interface StepProps {
  draft: TrayDraft;
  dispatch: Dispatch<DraftAction>;
}

const getItemId = (item: TrayItem) => item.instrumentId;
const getItemLabel = (item: TrayItem) => findInstrument(item.instrumentId)?.name ?? '';

function ContainerSection({ draft, dispatch }: StepProps) {
  const units = useSetting('units');
  const choices = CONTAINER_IDS.map((value) => {
    const { name, grams } = CONTAINERS[value];
    return { value, label: grams > 0 ? `${name}, ${formatWeight(grams, units)}` : name };
  });
  return (
    <Section title="Container" description="It counts toward the limit. All weights are estimates.">
      <ChipGroup
        label="Container"
        choices={choices}
        value={draft.containerId}
        onChange={(containerId) => dispatch({ type: 'setFields', fields: { containerId } })}
      />
    </Section>
  );
}

/** `children` scroll with the list, above its heading. */
export function AssembleStep({ draft, dispatch, children }: PropsWithChildren<StepProps>) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const moveInstrument = useCallback(
    (fromIndex: number, toIndex: number) =>
      dispatch({ type: 'moveInstrument', fromIndex, toIndex }),
    [dispatch],
  );
  const renderItem = useCallback(
    (item: TrayItem, position: RowPosition) => (
      <CountSheetRow item={item} position={position} dispatch={dispatch} />
    ),
    [dispatch],
  );

  const header = (
    <>
      {children}
      <View>
        <Row wrap justify="space-between">
          <Heading>Count sheet</Heading>
          <Button
            variant="text"
            icon={Plus}
            label="Add"
            accessibilityLabel="Add instruments"
            onPress={openPicker}
          />
        </Row>
        {draft.items.length > 0 && <Caption>Drag to reorder. Tap a name for more options.</Caption>}
      </View>
    </>
  );
  const emptyState = (
    <View style={styles.emptyState}>
      <EmptyState
        icon={ClipboardList}
        title="Nothing in the tray yet"
        message="Pick instruments to start the count sheet."
        action={{ label: 'Browse instruments', variant: 'outlined', onPress: openPicker }}
      />
    </View>
  );
  return (
    <>
      <SortableList
        items={draft.items}
        getId={getItemId}
        getLabel={getItemLabel}
        renderItem={renderItem}
        onMove={moveInstrument}
        estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
        header={header}
        emptyState={emptyState}
        footer={
          <>
            <ContainerSection draft={draft} dispatch={dispatch} />
            <ToolDisclaimer />
          </>
        }
      />
      {isPickerOpen && (
        <InstrumentPickerSheet
          draft={draft}
          onAdd={(instrumentId) => dispatch({ type: 'addInstrument', instrumentId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ emptyState: { paddingHorizontal: spacing.lg } });
