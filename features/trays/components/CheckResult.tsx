import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { PropsWithChildren } from 'react';

import { useSetting } from '@/features/preferences';
import {
  AdaptiveRow,
  AppText,
  BulletList,
  Button,
  Caption,
  Card,
  Column,
  Heading,
  Icon,
  IconTile,
  Row,
  Section,
  ToolDisclaimer,
} from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { formatCount } from '@/shared/utils/formatCount';

import type { BuilderStep, TrayDraft } from '../types';
import { checkTray, type Finding } from '../utils/checkTray';
import { formatTraySummary } from '../utils/trayWeight';
import { FoldSequence } from './FoldSequence';

const ACTION_LABELS: Record<Finding['id'], string> = {
  count: 'Add instruments',
  weight: 'Lighten the tray',
  folds: 'Reorder the folds',
  internal: 'Place the strip',
  external: 'Place the tape',
  countSheet: 'Open the count sheet',
};

interface FindingCardProps {
  finding: Finding;
  isFailure?: boolean;
  onOpenStep: (step: BuilderStep) => void;
}

function FindingCard(props: PropsWithChildren<FindingCardProps>) {
  const { finding, isFailure, onOpenStep, children } = props;
  return (
    <Card>
      <Row>
        <Icon icon={isFailure ? CircleX : Lightbulb} color={isFailure ? 'error' : 'warning'} />
        <Heading>{finding.title}</Heading>
      </Row>
      <AppText color="onSurfaceVariant">{finding.reason}</AppText>
      {finding.details && <BulletList items={finding.details} />}
      {children}
      <Button
        variant="outlined"
        label={ACTION_LABELS[finding.id]}
        onPress={() => onOpenStep(finding.step)}
      />
    </Card>
  );
}

interface CheckResultProps {
  draft: TrayDraft;
  onOpenStep: (step: BuilderStep) => void;
}

export function CheckResult({ draft, onOpenStep }: CheckResultProps) {
  const units = useSetting('units');
  const { failures, advice } = checkTray(draft, units);
  const isPassed = failures.length === 0;
  const resultTitle = isPassed ? 'Check passed' : 'Check failed';
  const summary = isPassed
    ? formatTraySummary(draft, units)
    : `${formatCount(failures.length, 'thing')} to fix`;
  useAnnouncement([resultTitle, summary, ...failures.map(({ title }) => title)].join('. '));
  return (
    <>
      <Card>
        <AdaptiveRow gap="md">
          <IconTile
            icon={isPassed ? CircleCheck : CircleAlert}
            tone={isPassed ? 'success' : 'error'}
            size={56}
          />
          <Column>
            <Heading variant="title" color={isPassed ? 'success' : 'error'}>
              {resultTitle}
            </Heading>
            <Caption>{summary}</Caption>
          </Column>
        </AdaptiveRow>
      </Card>
      {failures.map((finding) => (
        <FindingCard key={finding.id} isFailure finding={finding} onOpenStep={onOpenStep}>
          {finding.id === 'folds' && (
            <Section title="The right order">
              <FoldSequence method={draft.wrapMethod} />
            </Section>
          )}
        </FindingCard>
      ))}
      {advice.length > 0 && (
        <Section title="Advice" description="This doesn’t fail the check.">
          {advice.map((finding) => (
            <FindingCard key={finding.id} finding={finding} onOpenStep={onOpenStep} />
          ))}
        </Section>
      )}
      {!failures.some(({ id }) => id === 'folds') && (
        <Card>
          <Heading>Your folds are in the right order</Heading>
          <FoldSequence method={draft.wrapMethod} foldOrder={draft.foldOrder} />
        </Card>
      )}
      <ToolDisclaimer />
    </>
  );
}
