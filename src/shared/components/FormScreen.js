import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { containerStyles, spacing } from '@/shared/theme';

import { Screen } from './Screen';

/** A screen with text fields. The focused field scrolls clear of the keyboard and the footer. */
export function FormScreen({ navBar, footer, children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen
      navBar={navBar}
      footer={footer}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={containerStyles.screenContent}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
