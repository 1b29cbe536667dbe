import Play from 'lucide-react-native/icons/play';

import { createQuickQuizRequest, openSession } from '@/features/sessions';
import { Button, Card } from '@/shared/components/ui';

import { ExamCountdown } from './ExamCountdown';

export function MainCard() {
  return (
    <Card isPrimary>
      <ExamCountdown />
      <Button
        variant="inverse"
        icon={Play}
        label="Start a Quick Quiz"
        onPress={() => openSession(createQuickQuizRequest)}
      />
    </Card>
  );
}
