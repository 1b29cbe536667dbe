import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

import { DisplayFields, ExamDateField, StudyFields, TargetExamField } from '@/features/preferences';
import { SubscriptionSection } from '@/features/subscription';
import {
  Card,
  ListCard,
  ListRow,
  RowGroup,
  Screen,
  Section,
  showDialog,
  showToast,
} from '@/shared/components/ui';

import { TextCard } from '../components/TextCard';
import { CONTENT_ORIGIN, DISCLAIMER, NON_AFFILIATION, PRIVACY_STATEMENT } from '../notices';
import { resetProgress } from '../services/resetProgress';

function confirmReset(): void {
  showDialog({
    title: 'Reset progress?',
    message:
      'This deletes your sessions, answers, bookmarks, flashcard progress, marked sections and any session in progress. It can’t be undone. Your settings, subscription, trays, products and presets stay.',
    actions: [
      {
        label: 'Delete my progress',
        tone: 'error',
        onPress: () => {
          resetProgress();
          showToast('Progress reset');
        },
      },
    ],
  });
}

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Section title="Your exam">
        <TargetExamField />
        <ExamDateField />
      </Section>
      <Section title="Studying">
        <Card>
          <StudyFields />
        </Card>
      </Section>
      <Section title="Display">
        <Card>
          <DisplayFields />
        </Card>
      </Section>
      <SubscriptionSection />
      <Section title="Your data">
        <ListCard
          icon={Trash}
          tone="error"
          title="Reset progress"
          subtitle="Start your studying over"
          onPress={confirmReset}
        />
      </Section>
      <Section title="About">
        <RowGroup>
          <ListRow
            icon={GraduationCap}
            title="About the exams"
            onPress={() => router.push('/about-exams')}
          />
          <ListRow icon={ShieldCheck} title="Privacy" onPress={() => router.push('/privacy')} />
          <ListRow
            icon={FileText}
            title="Terms of Use"
            onPress={() => router.push('/terms-of-use')}
          />
        </RowGroup>
        <TextCard sections={[DISCLAIMER, NON_AFFILIATION, PRIVACY_STATEMENT, CONTENT_ORIGIN]} />
      </Section>
    </Screen>
  );
}
