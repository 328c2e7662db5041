import { ScrollView } from 'react-native';

import { useRefreshControl } from '@/shared/hooks/useRefreshControl';
import { containerStyles } from '@/shared/theme';

import { Screen } from './Screen';

export function ScrollScreen({ navBar, footer, onRefresh, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Screen navBar={navBar} footer={footer}>
      <ScrollView
        tabIndex={0}
        // This also governs a Sheet among `children`, whose first tap would only hide the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={containerStyles.screenContent}
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
