import { useState } from 'react';
import { ScrollView } from 'react-native';

import { CARDS, type CardBody, type RegulationCard } from '@/content';
import { canOpenItem, useAccess } from '@/features/subscription';
import {
  Caption,
  ChipGroup,
  Column,
  Heading,
  IconTile,
  Row,
  RowGroup,
  type Choice,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';
import { formatCount } from '@/shared/utils/formatCount';

import { CARD_BODIES, CARD_GROUPS } from '../cardGroups';
import { getCardQuestions } from '../utils/cardQuestions';
import { CardRow } from './CardRow';

const FILTER_CHOICES: Choice<CardBody | null>[] = [
  { value: null, label: 'All' },
  ...CARD_BODIES.map((body) => ({ value: body, label: CARD_GROUPS[body].shortName })),
];

function formatQuestionCount({ id }: RegulationCard): string | undefined {
  const questionCount = getCardQuestions(id).length;
  return questionCount > 0 ? formatCount(questionCount, 'question') : undefined;
}

/** Lists the cards that the learner can open before the locked ones. */
function CardGroupSection({ body }: { body: CardBody }) {
  const access = useAccess();
  const { isLargeText } = useTheme();
  const { name, description, icon } = CARD_GROUPS[body];
  const cards = CARDS.filter((card) => card.body === body).sort(
    (left, right) => Number(canOpenItem(access, right)) - Number(canOpenItem(access, left)),
  );
  return (
    <Column gap="md">
      <Row gap="md">
        {!isLargeText && <IconTile icon={icon} />}
        <Column grow>
          <Heading>{name}</Heading>
          <Caption>{description}</Caption>
        </Column>
      </Row>
      <RowGroup>
        {cards.map((card) => (
          <CardRow key={card.id} card={card} subtitle={formatQuestionCount(card)} />
        ))}
      </RowGroup>
    </Column>
  );
}

export function GroupedCards() {
  const [selectedBody, setSelectedBody] = useState<CardBody | null>(null);
  return (
    <Column gap="lg">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <ChipGroup
          wrap={false}
          label="Card group"
          choices={FILTER_CHOICES}
          value={selectedBody}
          onChange={setSelectedBody}
        />
      </ScrollView>
      <Column gap="xl">
        {(selectedBody ? [selectedBody] : CARD_BODIES).map((body) => (
          <CardGroupSection key={body} body={body} />
        ))}
      </Column>
    </Column>
  );
}
