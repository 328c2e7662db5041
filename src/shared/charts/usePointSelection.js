import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/shared/utils/haptics';

import { findNearestPoint } from './geometry';

const DRAG_THRESHOLD = 8;

/**
 * Selects the nearest of the projected `points` on a tap or a horizontal drag; a second tap clears
 * the selection. A vertical drag fails the gesture, which leaves it to the surrounding scroll view.
 */
export function usePointSelection(points) {
  const [selectedDate, setSelectedDate] = useState(null);
  const isEnabled = points.length > 0;

  function selectPoint({ x }) {
    const { localDate } = findNearestPoint(points, x);
    if (localDate !== selectedDate) {
      playSelectionHaptic();
      setSelectedDate(localDate);
    }
  }

  function togglePoint({ x }) {
    const { localDate } = findNearestPoint(points, x);
    setSelectedDate(localDate === selectedDate ? null : localDate);
  }

  const dragGesture = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectPoint);
  const tapGesture = Gesture.Tap()
    .enabled(isEnabled)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(togglePoint);

  return {
    gesture: Gesture.Race(dragGesture, tapGesture),
    selectedPoint: points.find(({ localDate }) => localDate === selectedDate),
  };
}
