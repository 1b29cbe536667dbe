import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { Term } from '@/content';
import {
  AppText,
  Column,
  Icon,
  ListCard,
  Notice,
  PressableCard,
  Row,
} from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

function openTerm({ id }: Term): void {
  router.push(`/glossary/${id}`);
}

/** Large text omits the definition, which would fill the list's viewport. */
export function TermCard({ term }: { term: Term }) {
  const { isLargeText } = useTheme();
  return (
    <ListCard
      title={term.term}
      subtitle={term.expansion || (isLargeText ? undefined : term.definition)}
      onPress={() => openTerm(term)}
    />
  );
}

/** Shows the whole entry, so that the best search result needs no further tap. */
export function ExpandedTermCard({ term }: { term: Term }) {
  const label = [term.term, term.expansion, term.definition, `On the exam: ${term.examContext}`];
  return (
    <PressableCard aria-label={label.filter(Boolean).join(', ')} onPress={() => openTerm(term)}>
      <Row>
        <Column grow>
          <AppText variant="title" maxScale={1.2}>
            {term.term}
          </AppText>
          {term.expansion ? (
            <AppText weight="medium" color="primary">
              {term.expansion}
            </AppText>
          ) : null}
        </Column>
        <Icon icon={ChevronRight} color="onSurfaceVariant" />
      </Row>
      <AppText>{term.definition}</AppText>
      <Notice title="On the exam" message={term.examContext} />
    </PressableCard>
  );
}
