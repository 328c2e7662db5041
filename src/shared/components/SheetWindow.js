import { createContext, useContext } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

const IsInsideModalContext = createContext(false);

/** Shows `children` above the app, and calls `onClose` for Android's back and VoiceOver's escape. */
export function SheetWindow({ title, onClose, children }) {
  const isInsideModal = useContext(IsInsideModalContext);
  const content = (
    <View collapsable={false} onAccessibilityEscape={onClose} style={styles.fill}>
      <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>
    </View>
  );

  // When a Modal unmounts together with a nested one, iOS dismisses only the nested one, and the
  // empty outer one blocks every touch. An overlay has no view controller to dismiss.
  if (isInsideModal && Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <IsInsideModalContext value={true}>{content}</IsInsideModalContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
