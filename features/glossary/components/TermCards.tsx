import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { Term } from '@/content';
import {
  AppText,
  Caption,
  Column,
  Icon,
  ListCard,
  Notice,
  PressableCard,
  Row,
} from '@/shared/components/ui';
import { createStyleHook, spacing, typography, useTheme } from '@/shared/theme';

/** The largest scale at which a long word fits beside the letter index at 320 points. */
const LARGE_NAME_SCALE = 1.4;

function getTermSummary({ expansion, definition }: Term): string {
  return expansion || definition;
}

function openTerm({ id }: Term): void {
  router.push(`/glossary/${id}`);
}

/** Has one height for every term, so FlashList's estimated offset of a distant letter is exact. */
export function CompactTermCard({ term }: { term: Term }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const summary = getTermSummary(term);
  return (
    <PressableCard
      aria-label={`${term.term}, ${summary}`}
      onPress={() => openTerm(term)}
      style={styles.compactCard}
    >
      {isLargeText ? (
        <AppText variant="subtitle" maxScale={LARGE_NAME_SCALE} numberOfLines={2}>
          {term.term}
        </AppText>
      ) : (
        <>
          <AppText variant="subtitle" numberOfLines={1}>
            {term.term}
          </AppText>
          <Caption numberOfLines={1}>{summary}</Caption>
        </>
      )}
    </PressableCard>
  );
}

export function TermCard({ term }: { term: Term }) {
  return (
    <ListCard title={term.term} subtitle={getTermSummary(term)} onPress={() => openTerm(term)} />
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

const useStyles = createStyleHook(({ fontScale, isLargeText }) => {
  const { subtitle, caption } = typography;
  const textHeight = isLargeText
    ? 2 * subtitle.lineHeight * Math.min(fontScale, LARGE_NAME_SCALE)
    : (subtitle.lineHeight + caption.lineHeight) * fontScale;
  return {
    compactCard: {
      height: Math.ceil(textHeight) + spacing.xl,
      justifyContent: 'center',
      gap: 0,
      paddingVertical: 0,
    },
  };
});
