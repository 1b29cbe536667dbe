import Check from 'lucide-react-native/icons/check';

import { CARDS, INSTRUMENTS, QUESTIONS } from '@/content';
import { AppText, Card, Column, Heading, Icon, Row } from '@/shared/components/ui';
import { formatCount } from '@/shared/utils/formatCount';

const BENEFITS = [
  `All ${formatCount(QUESTIONS.length, 'question')}, explained`,
  'Unlimited full and short mock exams',
  'A daily plan and readiness range',
  `All ${formatCount(CARDS.length, 'card')} and their flashcards`,
  `${formatCount(INSTRUMENTS.length, 'instrument')} and the picture quiz`,
  'Both calculators and the Tray Builder',
];

export function BenefitsCard() {
  return (
    <Card isPrimary>
      <Heading variant="title" color="onPrimary">
        Walk in ready
      </Heading>
      <Column gap="xs">
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon icon={Check} color="onPrimaryVariant" size={18} />
            <AppText color="onPrimary">{benefit}</AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
