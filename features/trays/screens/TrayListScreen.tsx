import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { findInstrument } from '@/content';
import { TRAY_TEMPLATES, type TrayTemplate } from '@/content/trays';
import { InstrumentThumbnail } from '@/features/instruments';
import { useSetting } from '@/features/preferences';
import { AccessGate } from '@/features/subscription';
import {
  Button,
  Column,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Section,
  ToolDisclaimer,
} from '@/shared/components/ui';
import { spacing, useTheme } from '@/shared/theme';

import { trayStore } from '../stores/trayStore';
import type { MyTray } from '../types';
import { restoreDraft } from '../utils/trayDraft';
import { formatTraySummary } from '../utils/trayWeight';

const THUMBNAIL_WIDTH = 66;

function SavedTrayRow({ tray }: { tray: MyTray }) {
  const units = useSetting('units');
  return (
    <Row style={styles.savedRow}>
      <Column grow>
        <ListRow
          icon={Package}
          title={tray.name}
          subtitle={formatTraySummary(restoreDraft(tray), units)}
          trailing={false}
          onPress={() => router.push(`/trays/${tray.id}`)}
        />
      </Column>
      <IconButton
        isPlain
        icon={Trash}
        color="onSurfaceVariant"
        label={`Delete ${tray.name}`}
        onPress={() => trayStore.confirmDeleteItem(tray)}
      />
    </Row>
  );
}

function TemplateRow({ template }: { template: TrayTemplate }) {
  const units = useSetting('units');
  const { isLargeText } = useTheme();
  const coverInstrument = findInstrument(template.coverInstrumentId);
  return (
    <ListRow
      title={template.name}
      subtitle={formatTraySummary({ items: template.items, containerId: 'none' }, units)}
      leading={
        coverInstrument &&
        !isLargeText && <InstrumentThumbnail instrument={coverInstrument} width={THUMBNAIL_WIDTH} />
      }
      onPress={() => router.push(`/trays/new?templateId=${template.id}`)}
    />
  );
}

export function TrayListScreen() {
  const trays = trayStore.collection.useValue();
  const footer = (
    <Button icon={Plus} label="Start a blank tray" onPress={() => router.push('/trays/new')} />
  );
  return (
    <AccessGate>
      <Screen title="Tray Builder" footer={footer}>
        <Section title="My Trays">
          <RowGroup>
            {trays.length === 0 && (
              <ListRow
                icon={Package}
                title="No saved trays yet"
                subtitle="Build one from a template, then save it here."
              />
            )}
            {trays.map((tray) => (
              <SavedTrayRow key={tray.id} tray={tray} />
            ))}
          </RowGroup>
        </Section>
        <Section title="Templates" description="Typical sets. Your facility’s will differ.">
          <RowGroup>
            {TRAY_TEMPLATES.map((template) => (
              <TemplateRow key={template.id} template={template} />
            ))}
          </RowGroup>
        </Section>
        <ToolDisclaimer />
      </Screen>
    </AccessGate>
  );
}

const styles = StyleSheet.create({ savedRow: { paddingRight: spacing.sm } });
