import { Screen } from '@/shared/components/ui';

import { TextCard, type TextSection } from '../components/TextCard';
import { CONTENT_ORIGIN, DISCLAIMER, NON_AFFILIATION } from '../notices';

const SECTIONS: TextSection[] = [
  DISCLAIMER,
  {
    title: 'No guarantee',
    body: 'The content may contain errors, and standards change. Practice scores do not promise a pass on any exam.',
  },
  {
    title: 'Subscriptions',
    body: 'Full access is billed through your store account at the price shown when you subscribe. It renews automatically each period unless you cancel in the store at least 24 hours before the period ends. After you cancel, access lasts until the end of the period you paid for. The store handles refunds.',
  },
  {
    title: 'When access ends',
    body: 'Traywise returns to the free sample and keeps all your records.',
  },
  {
    title: 'Your license',
    body: 'The content is for your own study and may not be copied or resold. The standard license terms of the store you got Traywise from also apply.',
  },
  NON_AFFILIATION,
  CONTENT_ORIGIN,
];

export function TermsOfUseScreen() {
  return (
    <Screen title="Terms of Use">
      <TextCard sections={SECTIONS} />
    </Screen>
  );
}
