import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SignOutSheet } from '@/features/auth';
import { Button } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

export function SignOutButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('auth.signOut.action')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
