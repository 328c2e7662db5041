import Pause from 'lucide-react-native/icons/pause';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Row, SegmentBar } from '@/shared/components';
import { colors, spacing } from '@/shared/theme';

import { getPreviewSetting } from '../previewSettings';

/** Draws a player and loads nothing. The `video` setting is `ready`, `loading` or `error`. */
export function VideoPlayer({ source, onReady, onError }) {
  const reportOutcome = useEffectEvent(() => {
    const callbacks = { ready: onReady, error: onError };
    callbacks[getPreviewSetting('video', 'ready')]?.();
  });
  useEffect(() => reportOutcome(), []);

  return (
    <View style={styles.player}>
      <View style={styles.picture}>
        <AppText variant="action">Stand-in player</AppText>
        <AppText variant="caption" numberOfLines={1}>
          {source.url ?? `${source.type} ${source.videoId}`}
        </AppText>
      </View>
      <Row gap="md">
        <Pause size={18} color={colors.foreground} />
        <Column fill>
          <SegmentBar total={3} segments={[{ value: 1, color: colors.accent }]} />
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, padding: spacing.lg, backgroundColor: colors.backgroundScreen },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
