import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { ExamDateField, TargetExamField, updateSettings } from '@/features/preferences';
import { AppText, Button, Caption, Column, Row, Screen, Section } from '@/shared/components/ui';
import { radii, spacing } from '@/shared/theme';

function completeOnboarding(): void {
  updateSettings({ onboarded: true });
}

export function OnboardingScreen() {
  return (
    <Screen footer={<Button label="Start studying" onPress={completeOnboarding} />}>
      <Row justify="space-between" style={styles.header}>
        <Image source={require('@/assets/icon.png')} alt="" style={styles.logo} />
        <Button variant="text" label="Skip" onPress={completeOnboarding} />
      </Row>
      <Column gap="xs">
        <AppText role="heading" variant="headline">
          Welcome to Traywise
        </AppText>
        <AppText color="onSurfaceVariant">
          Pass your sterile processing exam, one break at a time. No account or signal needed.
        </AppText>
      </Column>
      <Section title="Which exam are you taking?">
        <TargetExamField />
      </Section>
      <Section title="When is it?" description="Optional. You can change both in Settings.">
        <ExamDateField />
      </Section>
      <Caption align="center">
        Educational use only.{'\n'}Not affiliated with HSPA, CBSPD or AAMI.
      </Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  logo: { width: 56, height: 56, borderRadius: radii.control },
});
