import {
  Caption,
  Card,
  FactList,
  Notice,
  Screen,
  Section,
  type Fact,
} from '@/shared/components/ui';

import { TextCard } from '../components/TextCard';
import { CONTENT_ORIGIN, NON_AFFILIATION } from '../notices';

const ASSOCIATION_FACTS: Fact[] = [
  { label: 'Format', value: '150 questions in 3 hours; 125 are scored' },
  { label: 'To pass', value: 'Aim for 70%. The real result is pass or fail only.' },
  { label: 'Experience', value: '400 hands-on hours, before the exam or within 6 months after' },
  { label: 'Renewal', value: 'Annual, with 12 continuing education credits and a fee' },
  { label: 'Retake', value: 'Reapply and pay again after a 6-week wait' },
];

const BOARD_FACTS: Fact[] = [
  { label: 'Format', value: '150 questions in 3 hours; 125 are scored' },
  { label: 'To pass', value: 'A scaled score of 70, which is not 70% correct' },
  { label: 'Experience', value: '12 months on the job, a passed course, or another listed route' },
  { label: 'Renewal', value: 'Every 5 years, with 100 points from work and education and a fee' },
  { label: 'Retake', value: 'Reapply for a later testing window; there are four a year' },
];

export function AboutExamsScreen() {
  return (
    <Screen title="About the exams">
      <Notice
        title="70% is your practice target"
        message="Neither certifying body publishes a percentage pass mark. Traywise uses 70% to show how you are doing, so aim comfortably above it."
      />
      <Section title="CRCST" description="From the association, HSPA">
        <Card>
          <FactList facts={ASSOCIATION_FACTS} />
        </Card>
      </Section>
      <Section title="CSPDT" description="From the board, CBSPD">
        <Card>
          <FactList facts={BOARD_FACTS} />
        </Card>
      </Section>
      <Caption>
        The seven practice domains follow the association’s earlier outline. Mock exams also come in
        both current outlines. Rules and fees change, so check the current handbook before you
        apply.
      </Caption>
      <TextCard sections={[NON_AFFILIATION, CONTENT_ORIGIN]} />
    </Screen>
  );
}
