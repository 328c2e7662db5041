import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, IconAvatar, Logo, ScoreRing } from '@/shared/components';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useTranslation } from '@/shared/i18n';
import { colors, containerStyles, spacing } from '@/shared/theme';

import { RingBackdrop } from './RingBackdrop';

const ENTRANCE_DURATION_MS = 900;
const ENTRANCE_DISTANCE = 18;

/** `textKey` is a key below `auth.intro.cards`. */
function FloatingCard({ textKey, leading, style }) {
  const { t } = useTranslation();
  const progress = useAnimatedNumber(1, ENTRANCE_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_DISTANCE }],
  }));
  return (
    <Animated.View style={[styles.card, style, animatedStyle]}>
      {leading}
      <View>
        <AppText variant="action" allowFontScaling={false}>
          {t(`auth.intro.cards.${textKey}.title`)}
        </AppText>
        <AppText variant="caption" allowFontScaling={false}>
          {t(`auth.intro.cards.${textKey}.caption`)}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** The logo, with a card for each thing that the app tracks around it. */
export function IntroIllustration() {
  return (
    <RingBackdrop>
      <Logo size={116} />
      <FloatingCard
        textKey="score"
        leading={<ScoreRing score={83} status="green" />}
        style={styles.score}
      />
      <FloatingCard
        textKey="streak"
        leading={<IconAvatar icon={Flame} size={34} />}
        style={styles.streak}
      />
      <FloatingCard
        textKey="sleep"
        leading={<IconAvatar icon={Moon} tone="metric" size={34} />}
        style={styles.sleep}
      />
      <FloatingCard
        textKey="task"
        leading={<IconAvatar icon={Check} tone="green" size={34} />}
        style={styles.task}
      />
    </RingBackdrop>
  );
}

const styles = StyleSheet.create({
  card: {
    ...containerStyles.card,
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: spacing.lg,
    boxShadow: `0 10px 24px ${colors.backdrop}`,
  },
  score: { top: 28, left: 22 },
  streak: { top: 84, right: 14 },
  sleep: { top: 242, left: 16 },
  task: { top: 298, right: 26 },
});
