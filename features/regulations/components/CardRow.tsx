import { router } from 'expo-router';

import type { RegulationCard } from '@/content';
import { canOpenItem, useAccess } from '@/features/subscription';
import { ListRow } from '@/shared/components/ui';

export function CardRow({ card, subtitle }: { card: RegulationCard; subtitle?: string }) {
  return (
    <ListRow
      title={card.title}
      subtitle={subtitle}
      isLocked={!canOpenItem(useAccess(), card)}
      onPress={() => router.push(`/cards/${card.id}`)}
    />
  );
}
