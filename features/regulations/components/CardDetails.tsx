import { getSourceCitation, type RegulationCard } from '@/content';
import {
  AppText,
  BulletList,
  Caption,
  Card,
  Column,
  FactList,
  Heading,
  Notice,
  Section,
  ToolDisclaimer,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import { CARD_GROUPS } from '../cardGroups';

export function CardDetails({ card }: { card: RegulationCard }) {
  const { isLargeText } = useTheme();
  return (
    <>
      <Card isPrimary>
        <Column gap="xs">
          <AppText variant="caption" weight="medium" maxScale={1.5} color="onPrimaryVariant">
            {CARD_GROUPS[card.body].name}
          </AppText>
          <Heading variant={isLargeText ? 'title' : 'headline'} maxScale={1.3} color="onPrimary">
            {card.title}
          </Heading>
        </Column>
      </Card>
      <Card>
        <Heading>Key points</Heading>
        <BulletList items={card.points} />
      </Card>
      {card.parameters.length > 0 && (
        <Card>
          <Heading>Parameters</Heading>
          <FactList facts={card.parameters} />
        </Card>
      )}
      <Notice title="Exam tip" message={card.examTip} />
      <Section title="Source">
        <Caption>{getSourceCitation(card.sourceId)}</Caption>
      </Section>
      <ToolDisclaimer />
    </>
  );
}
