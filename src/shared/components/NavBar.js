import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/shared/i18n';
import { sizes, spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

/** The bar of a pushed screen. `isModal` shows a close button; `children` sit at the end. */
export function NavBar({ title, isModal, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title && (
          <AppText variant="rowTitle" role="heading" align="center" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, flexShrink: 1, alignItems: 'flex-end' },
});
