import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Library from 'lucide-react-native/icons/library';
import Lock from 'lucide-react-native/icons/lock';
import Scissors from 'lucide-react-native/icons/scissors';
import { StyleSheet } from 'react-native';

import { findCard, findTerm, type Question } from '@/content';
import { canOpenItem, canUsePaidFeatures, useAccess } from '@/features/subscription';
import { AppPressable, AppText, Badge, Column, Icon, Row } from '@/shared/components/ui';
import { sizes, spacing } from '@/shared/theme';

interface TextLinkProps {
  label: string;
  icon: LucideIcon;
  href: string;
  isLocked?: boolean;
}

function TextLink({ label, icon, href, isLocked }: TextLinkProps) {
  return (
    <AppPressable
      role="link"
      aria-label={isLocked ? `${label}, locked` : label}
      onPress={() => router.push(href)}
      style={styles.link}
    >
      <Icon icon={isLocked ? Lock : icon} color="selection" size={18} />
      <AppText weight="medium" color="selection">
        {label}
      </AppText>
    </AppPressable>
  );
}

export function RelatedLinks({ question }: { question: Question }) {
  const access = useAccess();
  const card = findCard(question.cardId);
  const terms = question.termIds.flatMap((termId) => findTerm(termId) ?? []);
  return (
    <Column>
      {card && (
        <TextLink
          icon={Library}
          label={`Card: ${card.title}`}
          href={`/cards/${card.id}`}
          isLocked={!canOpenItem(access, card)}
        />
      )}
      {question.instrumentId && (
        <TextLink
          icon={Scissors}
          label="Details and look-alikes"
          href={`/instruments/${question.instrumentId}`}
          isLocked={!canUsePaidFeatures(access)}
        />
      )}
      <Row wrap style={styles.terms}>
        {terms.map(({ id, term }) => (
          <AppPressable
            key={id}
            role="link"
            aria-label={`Definition of ${term}`}
            onPress={() => router.push(`/glossary/${id}`)}
            style={styles.chip}
          >
            <Badge label={term} tone="selection" />
          </AppPressable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  terms: { rowGap: 0 },
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
