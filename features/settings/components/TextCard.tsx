import { AppText, Card, Column, Heading } from '@/shared/components/ui';

export interface TextSection {
  title: string;
  body: string;
}

export function TextCard({ sections }: { sections: readonly TextSection[] }) {
  return (
    <Card>
      <Column gap="lg">
        {sections.map(({ title, body }) => (
          <Column key={title} gap="xs">
            <Heading>{title}</Heading>
            <AppText color="onSurfaceVariant">{body}</AppText>
          </Column>
        ))}
      </Column>
    </Card>
  );
}
