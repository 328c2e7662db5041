import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { useSession } from '@/api/session/SessionContext';

import { MagicLinkVerification } from '../components/MagicLinkVerification';
import { SwitchAccountPrompt } from '../components/SwitchAccountPrompt';

/** Covers the navigator instead of replacing it, so that closing it returns to what was open. */
export function MagicLinkScreen({ token, onClose }) {
  const { userId } = useSession();
  const [isConfirmed, setIsConfirmed] = useState(userId === null);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {isConfirmed ? (
        <MagicLinkVerification token={token} onClose={onClose} />
      ) : (
        <SwitchAccountPrompt onConfirm={() => setIsConfirmed(true)} onCancel={onClose} />
      )}
    </View>
  );
}
