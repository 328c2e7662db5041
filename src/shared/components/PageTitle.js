import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { Row } from './Layout';

/** The large title of a tab. `children` sit beside it, and wrap below it when they do not fit. */
export function PageTitle({ overline, title, children }) {
  return (
    <View style={styles.header}>
      <AppText variant="label">{overline}</AppText>
      <Row wrap style={styles.titleRow}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
          {title}
        </AppText>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl },
  titleRow: { minHeight: 48, justifyContent: 'space-between' },
  title: { maxWidth: '100%' },
});
