import { Screen } from '@/shared/components/ui';

import { TextCard, type TextSection } from '../components/TextCard';
import { PRIVACY_STATEMENT } from '../notices';

const SECTIONS: TextSection[] = [
  PRIVACY_STATEMENT,
  {
    title: 'What is stored on this phone',
    body: 'Your settings, answers, bookmarks, review schedule, saved trays, products and presets, and whether you have full access. They are left out of cloud backups.',
  },
  {
    title: 'Purchases',
    body: 'Apple or Google handles payment under its own privacy policy. Traywise never sees your name or payment details, only whether a subscription is active.',
  },
  {
    title: 'Deleting your data',
    body: 'Reset progress in Settings deletes your study history. Uninstalling Traywise deletes everything.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <TextCard sections={SECTIONS} />
    </Screen>
  );
}
