import { useLocalSearchParams } from 'expo-router';

import { findTerm } from '@/content';
import {
  AppText,
  Badge,
  Card,
  Column,
  Heading,
  NotFoundScreen,
  Notice,
  Row,
  Screen,
  Section,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

export function TermScreen() {
  const { isLargeText } = useTheme();
  const term = findTerm(useLocalSearchParams<{ termId: string }>().termId);
  if (!term) return <NotFoundScreen />;
  return (
    <Screen title="Glossary">
      <Card isPrimary>
        <Column gap="xs">
          <Heading variant={isLargeText ? 'title' : 'headline'} maxScale={1.2} color="onPrimary">
            {term.term}
          </Heading>
          {term.expansion ? (
            <AppText variant="subtitle" maxScale={1.5} color="onPrimaryVariant">
              {term.expansion}
            </AppText>
          ) : null}
        </Column>
      </Card>
      <Card>
        <Heading>Definition</Heading>
        <AppText>{term.definition}</AppText>
      </Card>
      <Notice title="On the exam" message={term.examContext} />
      {term.aliases.length > 0 && (
        <Section title="Also known as">
          <Row wrap>
            {term.aliases.map((alias) => (
              <Badge key={alias} label={alias} />
            ))}
          </Row>
        </Section>
      )}
    </Screen>
  );
}
