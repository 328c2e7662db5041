import { StyleSheet } from 'react-native';

import { spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { Row } from './Layout';

/** `children` sit at the end of the line, usually a TextButton. */
export function SectionHeader({ title, children }) {
  return (
    <Row style={styles.header}>
      <AppText variant="label" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children && <Row style={styles.trailing}>{children}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.md },
  title: { flex: 1 },
  // A 44 pt touch target must not make the line taller than its 16 pt label.
  trailing: { minHeight: 44, marginVertical: -14, maxWidth: '60%' },
});
