import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Caption, Card, Column, Heading } from '@/shared/components/ui';

type ChartCardProps = PropsWithChildren<{
  title: string;
  caption: string;
  /** Read by a screen reader in place of the chart. */
  textEquivalent: string;
}>;

export function ChartCard({ title, caption, textEquivalent, children }: ChartCardProps) {
  return (
    <Card>
      <Column>
        <Heading>{title}</Heading>
        <Caption>{caption}</Caption>
      </Column>
      <View accessible role="img" aria-label={textEquivalent}>
        <View aria-hidden>{children}</View>
      </View>
    </Card>
  );
}
