import { router } from 'expo-router';

import type { RegulationCard } from '@/content';
import { canOpenItem, useAccess } from '@/features/subscription';
import { ListRow, RowGroup } from '@/shared/components/ui';

interface CardRowsProps {
  cards: readonly RegulationCard[];
  getSubtitle: (card: RegulationCard) => string | undefined;
}

export function CardRows({ cards, getSubtitle }: CardRowsProps) {
  const access = useAccess();
  return (
    <RowGroup>
      {cards.map((card) => (
        <ListRow
          key={card.id}
          title={card.title}
          subtitle={getSubtitle(card)}
          isLocked={!canOpenItem(access, card)}
          onPress={() => router.push(`/cards/${card.id}`)}
        />
      ))}
    </RowGroup>
  );
}
