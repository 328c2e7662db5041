import Clipboard from '@react-native-clipboard/clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useRegenerateJoinCode } from '@/api/clubs';
import { AppText, Button, Card, Column, ConfirmSheet, Row, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii, spacing } from '@/shared/theme';

import { useShareClub } from '../hooks/useShareClub';

const QR_CODE_SIZE = 132;

function CodeButton(buttonProps) {
  return <Button isCompact variant="secondary" style={styles.button} {...buttonProps} />;
}

export function JoinCodeCard({ club }) {
  const { t } = useTranslation();
  const toast = useToast();
  const shareClub = useShareClub(club);
  const regenerateJoinCode = useRegenerateJoinCode();
  const [isConfirming, setIsConfirming] = useState(false);

  function copyCode() {
    Clipboard.setString(club.joinCode);
    toast.showSuccess(t('club.code.copied'));
  }

  async function replaceCode() {
    await regenerateJoinCode.mutateAsync();
    toast.showSuccess(t('club.code.regenerated'));
  }

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="label" align="center">
          {t('club.code.title')}
        </AppText>
        <AppText
          variant="title"
          align="center"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {club.joinCode}
        </AppText>
      </Column>
      <View accessible role="img" aria-label={t('club.code.qrLabel')} style={styles.qrCode}>
        <QRCode
          value={club.joinUrl}
          size={QR_CODE_SIZE}
          color={colors.backgroundScreen}
          backgroundColor={colors.foreground}
        />
      </View>
      <Row wrap>
        <CodeButton icon={Copy} label={t('club.code.copy')} onPress={copyCode} />
        <CodeButton icon={Share2} label={t('club.code.share')} onPress={shareClub} />
        <CodeButton
          icon={RefreshCw}
          label={t('club.code.regenerate')}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title={t('club.code.regenerateTitle')}
          message={t('club.code.regenerateMessage', { code: club.joinCode })}
          confirmLabel={t('club.code.regenerateConfirm')}
          onConfirm={replaceCode}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  // Scanners need a light margin around the code.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.foreground,
  },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md },
});
