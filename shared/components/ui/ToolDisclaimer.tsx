import { StyleSheet } from 'react-native';

import { spacing } from '@/shared/theme';

import { Caption } from './AppText';

export function ToolDisclaimer() {
  return (
    <Caption align="center" style={styles.text}>
      Educational use only. Always follow your facility’s IFU and policy.
    </Caption>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
});
