import { useFocusEffect } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Row, TextButton, useToast } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';
import { colors, containerStyles, spacing } from '@/shared/theme';

import { getHostName, parseVideoSource } from '../utils/videoSource';
import { VideoPoster } from './VideoPoster';

function VideoFailure({ onRetry, onOpenLink }) {
  const { t } = useTranslation();
  return (
    <View style={styles.failure}>
      <VideoOff size={28} color={colors.foregroundSecondary} />
      <AppText variant="rowTitle" role="alert">
        {t('tasks.video.unavailable')}
      </AppText>
      <Row gap="xl" style={styles.failureActions}>
        <TextButton label={t('common.retry')} onPress={onRetry} style={styles.failureAction} />
        <TextButton
          label={t('tasks.video.openLink')}
          onPress={onOpenLink}
          style={styles.failureAction}
        />
      </Row>
    </View>
  );
}

/** Plays `url` after a tap, or opens it outside the app when no player supports it. */
export function TaskVideo({ url }) {
  const { t } = useTranslation();
  const { VideoPlayer, links } = useAdapters();
  const { showError } = useToast();
  const [status, setStatus] = useState('idle');
  const source = parseVideoSource(url);
  const loadVideo = () => setStatus('loading');

  // A player below another screen would keep playing.
  useFocusEffect(useCallback(() => () => setStatus('idle'), []));

  function openLink(linkUrl) {
    links.openUrl(linkUrl).catch(() => showError(t('tasks.video.openFailed')));
  }

  return (
    <View style={styles.frame}>
      {!source && (
        <VideoPoster
          icon={ExternalLink}
          label={t('tasks.video.open')}
          caption={getHostName(url)}
          onPress={() => openLink(url)}
        />
      )}
      {source && status === 'idle' && (
        <VideoPoster icon={Play} label={t('tasks.video.play')} onPress={loadVideo} />
      )}
      {(status === 'loading' || status === 'ready') && (
        <VideoPlayer
          source={source}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
          onOpenLink={openLink}
        />
      )}
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={colors.accent}
          aria-label={t('tasks.video.loading')}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
      {status === 'failed' && <VideoFailure onRetry={loadVideo} onOpenLink={() => openLink(url)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // YouTube's player needs at least 200 pt of height, which 16:9 does not give on a small phone.
  frame: { ...containerStyles.card, height: 204, overflow: 'hidden' },
  spinner: { backgroundColor: colors.backgroundCard },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  failureAction: { flexShrink: 1 },
  failureActions: { maxWidth: '100%' },
});
