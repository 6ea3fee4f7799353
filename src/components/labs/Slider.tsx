import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { clampNumber } from '@/domain/common/clampNumber';
import type { LabSliderDefinition } from '@/domain/labs/labDefinition';
import { speakSliderValue } from '@/domain/labs/labParams';
import {
  findAdjacentStops,
  findNearestStopIndex,
  listSliderStops,
} from '@/domain/labs/sliderStops';

const THUMB_SIZE = 26;
/** A touch within this many points of the thumb's center keeps its offset, so the value does not jump. */
const THUMB_TOUCH_RADIUS = 22;
/** Points of travel that decide between this slider and the scroll view around it. */
const DRAG_THRESHOLD = 5;
const SCROLL_THRESHOLD = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  definition: LabSliderDefinition;
  value: number;
  /** Called on every move of a drag, so `value` can repeat. */
  onChange: (value: number) => void;
  /** Called when a drag, a tap or a single-stop adjustment ends. */
  onChangeEnd: () => void;
}

function isOnThumb(x: number, thumbCenterX: number): boolean {
  'worklet';
  return Math.abs(x - thumbCenterX) <= THUMB_TOUCH_RADIUS;
}

export function Slider({ definition, value, onChange, onChangeEnd }: SliderProps) {
  const { key, label } = definition;
  const [width, setWidth] = useState(0);
  // Several gesture events can arrive before the next render, so state would be stale.
  const dragOffset = useSharedValue(0);
  const stops = listSliderStops(definition);
  const { previousStop, nextStop } = findAdjacentStops(stops, value);
  const stopIndex = findNearestStopIndex(stops, value);
  const lastIndex = stops.length - 1;
  const stopSpacing = (width - THUMB_SIZE) / lastIndex;
  const thumbCenterX = THUMB_SIZE / 2 + stopIndex * stopSpacing;

  const moveThumb = (centerX: number) => {
    const index = clampNumber(Math.round((centerX - THUMB_SIZE / 2) / stopSpacing), 0, lastIndex);
    onChange(stops[index]);
  };

  const selectStop = (stop: number | undefined) => {
    if (stop === undefined) return;
    onChange(stop);
    onChangeEnd();
  };

  const adjustValue = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectStop(nativeEvent.actionName === 'increment' ? nextStop : previousStop);

  // The value changes only once a gesture is recognized, so a scroll that starts here leaves it alone.
  const drag = Gesture.Pan()
    .withTestId(`slider-drag-${key}`)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onBegin(({ x }) => {
      dragOffset.set(isOnThumb(x, thumbCenterX) ? x - thumbCenterX : 0);
    })
    .onUpdate(({ x }) => scheduleOnRN(moveThumb, x - dragOffset.get()))
    .onEnd(() => scheduleOnRN(onChangeEnd));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      if (!isOnThumb(x, thumbCenterX)) moveThumb(x);
    })
    .onEnd(onChangeEnd);

  return (
    <View className="-mx-3 flex-row">
      <IconButton
        variant="plain"
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={previousStop === undefined}
        onPress={() => selectStop(previousStop)}
      />
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={speakSliderValue(definition, value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={adjustValue}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          className="flex-1 justify-center"
          style={{ paddingRight: THUMB_SIZE }}
        >
          <View className="absolute left-0 right-0 h-1.5 rounded-full bg-divider" />
          <View className="flex-row items-center">
            <View
              className="h-1.5 rounded-l-full bg-link"
              style={{ width: `${(100 * stopIndex) / lastIndex}%` }}
            />
            <View
              className="rounded-full border-[5px] border-brand bg-onBrand"
              style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
            />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        variant="plain"
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        disabled={nextStop === undefined}
        onPress={() => selectStop(nextStop)}
      />
    </View>
  );
}
