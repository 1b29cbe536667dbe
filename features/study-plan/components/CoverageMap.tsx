import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DOMAINS, getSubtopicName, getSubtopicQuestions, type Domain } from '@/content';
import type { QuestionRecords } from '@/features/history';
import { createPracticeRequest, openSession, useStatistics } from '@/features/sessions';
import {
  AppPressable,
  AppText,
  Caption,
  Column,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Section,
} from '@/shared/components/ui';
import { spacing, useTheme } from '@/shared/theme';

import { getSubtopicCoverage, type CoverageStatus, type SubtopicCoverage } from '../utils/coverage';

const PRACTICE_QUESTION_COUNT = 10;

const STATUS_STYLES = {
  strong: { label: 'Strong', icon: Check, color: 'success', background: 'successContainer' },
  weak: { label: 'Weak', icon: TriangleAlert, color: 'warning', background: 'warningContainer' },
  unseen: { label: 'Unseen', icon: Minus, color: 'onSurfaceVariant', background: 'surfaceVariant' },
} as const;

const STATUSES = Object.keys(STATUS_STYLES) as CoverageStatus[];

function StatusTile({ status }: { status: CoverageStatus }) {
  const { colors } = useTheme();
  const { icon, color, background } = STATUS_STYLES[status];
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={color} size={14} />
    </Column>
  );
}

function SubtopicRow({ subtopicId, status, score }: SubtopicCoverage) {
  const title = getSubtopicName(subtopicId);
  const scoreText = status === 'unseen' ? '' : ` · ${score.correctCount} of ${score.questionCount}`;
  const subtitle = STATUS_STYLES[status].label + scoreText;
  const options = {
    title,
    pool: getSubtopicQuestions([subtopicId]),
    questionCount: PRACTICE_QUESTION_COUNT,
    mode: 'study',
  } as const;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`Practice ${title}, ${subtitle}`}
      leading={<StatusTile status={status} />}
      trailing={<Icon icon={Play} color="primary" size={18} />}
      onPress={() => openSession((context) => createPracticeRequest(options, context))}
    />
  );
}

function DomainCoverage({ domain, records }: { domain: Domain; records: QuestionRecords }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const coverages = domain.subtopics.map((subtopicId) => getSubtopicCoverage(records, subtopicId));
  const statusCounts = STATUSES.map(
    (status) => `${coverages.filter((coverage) => coverage.status === status).length} ${status}`,
  );
  return (
    <>
      <AppPressable
        aria-label={`${domain.shortName} coverage, ${statusCounts.join(', ')}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.domain}
      >
        <Row justify="space-between">
          <AppText weight={isExpanded ? 'semibold' : 'medium'}>{domain.shortName}</AppText>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="onSurfaceVariant" />
        </Row>
        {!isExpanded && (
          <Row wrap gap="xs">
            {coverages.map(({ subtopicId, status }) => (
              <StatusTile key={subtopicId} status={status} />
            ))}
          </Row>
        )}
      </AppPressable>
      {isExpanded &&
        coverages.map((coverage) => <SubtopicRow key={coverage.subtopicId} {...coverage} />)}
    </>
  );
}

export function CoverageMap() {
  const { records } = useStatistics();
  return (
    <Section title="Coverage" description="One tile for each subtopic. Open a domain to practice.">
      <Row wrap gap="md" aria-hidden>
        {STATUSES.map((status) => (
          <Row key={status} gap="xs">
            <StatusTile status={status} />
            <Caption>{STATUS_STYLES[status].label}</Caption>
          </Row>
        ))}
      </Row>
      <RowGroup>
        {DOMAINS.map((domain) => (
          <DomainCoverage key={domain.id} domain={domain} records={records} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: 28, height: 28, borderRadius: spacing.sm },
  domain: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
