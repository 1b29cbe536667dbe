import { View } from 'react-native';

import { createStyleHook, typography } from '@/shared/theme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

const BULLET_SIZE = 6;

export function BulletList({ items }: { items: readonly string[] }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {items.map((item) => (
        <Row key={item} gap="md" align="flex-start">
          <View style={styles.bullet} />
          <AppText>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => ({
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    marginTop: (typography.body.lineHeight * fontScale - BULLET_SIZE) / 2,
    borderRadius: BULLET_SIZE / 2,
    backgroundColor: colors.primary,
  },
}));
