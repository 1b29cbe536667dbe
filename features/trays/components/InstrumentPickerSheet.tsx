import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { INSTRUMENTS, type Instrument } from '@/content';
import {
  formatInstrumentSize,
  InstrumentThumbnail,
  searchInstruments,
} from '@/features/instruments';
import { useSetting } from '@/features/preferences';
import {
  Badge,
  Button,
  Caption,
  Divider,
  EmptyState,
  Icon,
  ListRow,
  SearchField,
  SearchResultList,
  Sheet,
} from '@/shared/components/ui';

import { QUANTITY_RANGE, type TrayDraft } from '../types';
import { getQuantity } from '../utils/trayDraft';
import { formatTraySummary, formatWeight } from '../utils/trayWeight';

const THUMBNAIL_WIDTH = 72;

interface PickerRowProps {
  instrument: Instrument;
  qty: number;
  onAdd: (instrumentId: string) => void;
}

function PickerRow({ instrument, qty, onAdd }: PickerRowProps) {
  const units = useSetting('units');
  const { id, name, weightGrams } = instrument;

  function addInstrument() {
    onAdd(id);
    const nextQuantity = Math.min(qty + 1, QUANTITY_RANGE.max);
    AccessibilityInfo.announceForAccessibility(`${nextQuantity} in the tray`);
  }

  return (
    <ListRow
      title={name}
      subtitle={`${formatInstrumentSize(instrument, units)} · ${formatWeight(weightGrams, units)}`}
      accessibilityLabel={qty > 0 ? `Add ${name}, ${qty} in the tray` : `Add ${name}`}
      leading={<InstrumentThumbnail instrument={instrument} width={THUMBNAIL_WIDTH} />}
      trailing={
        <View>
          {qty > 0 ? (
            <Badge label={`×${qty}`} tone="success" maxScale={1.3} />
          ) : (
            <Icon icon={Plus} color="primary" />
          )}
        </View>
      }
      onPress={addInstrument}
    />
  );
}

interface InstrumentPickerSheetProps {
  draft: TrayDraft;
  onAdd: (instrumentId: string) => void;
  onClose: () => void;
}

export function InstrumentPickerSheet({ draft, onAdd, onClose }: InstrumentPickerSheetProps) {
  const units = useSetting('units');
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchInstruments(INSTRUMENTS, query), [query]);
  const footer = (
    <>
      <Caption align="center" maxScale={1.3}>
        {formatTraySummary(draft, units)}
      </Caption>
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Add instruments" isScrollable={false} footer={footer} onClose={onClose}>
      <SearchField label="Search instruments" value={query} onChangeText={setQuery} />
      <SearchResultList
        query={query}
        data={matches}
        extraData={draft.items}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <PickerRow instrument={item} qty={getQuantity(draft.items, item.id)} onAdd={onAdd} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No instruments found"
            message="Check the spelling, or try part of the name."
          />
        }
      />
    </Sheet>
  );
}
