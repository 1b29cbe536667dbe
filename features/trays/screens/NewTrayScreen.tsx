import { useLocalSearchParams } from 'expo-router';

import { findTrayTemplate } from '@/content/trays';
import { AccessGate } from '@/features/subscription';
import { NotFoundScreen } from '@/shared/components/ui';

import { TrayBuilder } from '../components/TrayBuilder';

/** Without `templateId`, the tray starts blank. */
export function NewTrayScreen() {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const template = findTrayTemplate(templateId);
  if (templateId !== undefined && !template) return <NotFoundScreen />;
  return (
    <AccessGate>
      <TrayBuilder key={templateId} template={template} />
    </AccessGate>
  );
}
