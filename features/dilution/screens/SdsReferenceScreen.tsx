import { SDS_SECTIONS } from '@/content/dilution';
import { AccessGate } from '@/features/subscription';
import { AppText, Caption, Card, Notice, Screen, ToolDisclaimer } from '@/shared/components/ui';

import { NumberedItem } from '../components/NumberedItem';

export function SdsReferenceScreen() {
  return (
    <AccessGate>
      <Screen title="Safety data sheet">
        <Notice
          title="Always the same 16 sections"
          message="After a splash, go to 4. For a spill, 6. For PPE, 8. Your employer must keep every sheet within reach on every shift."
        />
        <Card>
          {SDS_SECTIONS.map(({ number, title, summary, isEnforced }) => (
            <NumberedItem key={number} number={number}>
              <AppText weight="medium">{title}</AppText>
              <Caption>{isEnforced ? summary : `${summary} Not enforced by OSHA.`}</Caption>
            </NumberedItem>
          ))}
        </Card>
        <Caption>Source: OSHA, Hazard Communication (29 CFR 1910.1200)</Caption>
        <ToolDisclaimer />
      </Screen>
    </AccessGate>
  );
}
