import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/shared/components';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { colors, radii, sizes } from '@/shared/theme';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import { RATINGS } from '../utils/checkInItems';

const THUMB_SIZE = 32;
const STEP_SIZE = 14;
const TRACK_HEIGHT = 6;
const SLIDE_DURATION_MS = 140;
const GESTURE_SLOP = 10;
const MAX_TAP_DURATION_MS = 3000;
const MIDDLE_RATING = 3;
const LAST_INDEX = RATINGS.length - 1;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function clampRating(rating) {
  return Math.min(Math.max(rating, 1), RATINGS.length);
}

function Thumb({ value, color }) {
  const fraction = useAnimatedNumber((value - 1) / LAST_INDEX, SLIDE_DURATION_MS);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  const thumbStyle = useAnimatedStyle(() => ({ left: `${fraction.get() * 100}%` }));
  return (
    <>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
      <Animated.View style={[styles.thumb, { backgroundColor: color }, thumbStyle]}>
        <AppText variant="numberSmall" color={colors.backgroundScreen} allowFontScaling={false}>
          {value}
        </AppText>
      </Animated.View>
    </>
  );
}

/** A slider over RATINGS. `value` is null until it is answered; `valueText` is for screen readers. */
export function RatingSlider({ label, value, valueText, color, onChange }) {
  const [width, setWidth] = useState(0);
  const isAnswered = value !== null;

  function selectRating(rating) {
    if (rating !== value) {
      playSelectionHaptic();
      onChange(rating);
    }
  }

  function selectNearestRating({ x }) {
    const fraction = (x - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    selectRating(clampRating(1 + Math.round(fraction * LAST_INDEX)));
  }

  function adjustRating({ nativeEvent }) {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectRating(isAnswered ? clampRating(value + offset) : MIDDLE_RATING);
  }

  // Neither gesture claims a vertical movement, which therefore scrolls and answers nothing.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-GESTURE_SLOP, GESTURE_SLOP])
    .failOffsetY([-GESTURE_SLOP, GESTURE_SLOP])
    .onStart(selectNearestRating)
    .onUpdate(selectNearestRating);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(GESTURE_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(selectNearestRating);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS derives its adjustable trait from this prop, but not from role="slider".
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustRating}
        aria-label={label}
        aria-valuetext={valueText}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          {RATINGS.map((rating, index) => (
            <View
              key={rating}
              style={[
                styles.step,
                { left: `${(index / LAST_INDEX) * 100}%` },
                isAnswered && rating <= value && { backgroundColor: color },
              ]}
            />
          ))}
          {isAnswered && <Thumb value={value} color={color} />}
        </View>
      </View>
    </GestureDetector>
  );
}

function centerCircleOnTrack(size) {
  return {
    position: 'absolute',
    top: (TRACK_HEIGHT - size) / 2,
    marginLeft: -size / 2,
    width: size,
    height: size,
    borderRadius: radii.round,
  };
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { height: TRACK_HEIGHT, backgroundColor: colors.borderSubtle },
  fill: { height: TRACK_HEIGHT },
  step: { ...centerCircleOnTrack(STEP_SIZE), backgroundColor: colors.borderStrong },
  thumb: { ...centerCircleOnTrack(THUMB_SIZE), alignItems: 'center', justifyContent: 'center' },
});
