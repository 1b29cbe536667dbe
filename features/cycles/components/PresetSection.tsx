import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Units } from '@/features/preferences';
import {
  AdaptiveRow,
  Button,
  Column,
  IconButton,
  ListRow,
  NameDialog,
  Row,
  RowGroup,
  Section,
} from '@/shared/components/ui';
import { spacing } from '@/shared/theme';
import { createId } from '@/shared/utils/random';

import { presetStore } from '../stores/presetStore';
import type { CycleInput, Preset } from '../types';
import { describeCycleInput } from '../utils/cycleLabels';

interface PresetRowProps {
  preset: Preset;
  description: string;
  onOpen: () => void;
  onRename: () => void;
}

function PresetRow({ preset, description, onOpen, onRename }: PresetRowProps) {
  return (
    <AdaptiveRow>
      <Column style={styles.rowLabel}>
        <ListRow
          title={preset.name}
          subtitle={description === preset.name ? undefined : description}
          trailing={false}
          onPress={onOpen}
        />
      </Column>
      <Row gap="xs" justify="flex-end" style={styles.rowActions}>
        <IconButton isPlain icon={Pencil} label={`Rename ${preset.name}`} onPress={onRename} />
        <IconButton
          isPlain
          icon={Trash}
          label={`Delete ${preset.name}`}
          onPress={() => presetStore.confirmDeleteItem(preset)}
        />
      </Row>
    </AdaptiveRow>
  );
}

interface PresetSectionProps {
  input: CycleInput;
  units: Units;
  /** The preset that was opened last, which the current inputs can update. */
  openPresetId: string | null;
  onOpen: (preset: Preset) => void;
}

export function PresetSection({ input, units, openPresetId, onOpen }: PresetSectionProps) {
  const presets = presetStore.collection.useValue();
  const [draft, setDraft] = useState<{ title: string; preset: Preset } | null>(null);
  const description = describeCycleInput(input, units);
  const openPreset = presets.find(({ id }) => id === openPresetId);

  function createDraft() {
    const preset = { ...input, id: createId(Math.random), name: description };
    setDraft({ title: 'Save as preset', preset });
  }

  /** A default name describes the old inputs, so it changes with them. */
  function createUpdateDraft(preset: Preset) {
    const defaultNames = [describeCycleInput(preset, 'metric'), describeCycleInput(preset, 'us')];
    const name = defaultNames.includes(preset.name) ? description : preset.name;
    setDraft({ title: 'Update preset', preset: { ...preset, ...input, name } });
  }

  return (
    <>
      {openPreset && describeCycleInput(openPreset, units) !== description && (
        <Button
          label={`Update “${openPreset.name}”`}
          onPress={() => createUpdateDraft(openPreset)}
        />
      )}
      <Button variant="outlined" label="Save as preset" onPress={createDraft} />
      {presets.length > 0 && (
        <Section title="Presets" description="Open one to see its times or to change it.">
          <RowGroup>
            {presets.map((preset) => (
              <PresetRow
                key={preset.id}
                preset={preset}
                description={describeCycleInput(preset, units)}
                onOpen={() => onOpen(preset)}
                onRename={() => setDraft({ title: 'Rename preset', preset })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {draft && (
        <NameDialog
          title={draft.title}
          initialName={draft.preset.name}
          onSave={(name) => presetStore.saveItem({ ...draft.preset, name })}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rowLabel: { flexGrow: 1, flexShrink: 1 },
  rowActions: { paddingRight: spacing.xs },
});
