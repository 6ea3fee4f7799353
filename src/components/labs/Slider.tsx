import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { LabSliderDefinition } from '@/domain/labs/labDefinition';
import { snapSliderValue, speakSliderValue } from '@/domain/labs/labParams';

const THUMB_SIZE = 26;
/** With the screen's padding, keeps the thumb out of the 30-point edges that start a back gesture. */
const TRACK_INSET = 10;
/** Points of travel that decide between this slider and the scroll view around it. */
const DRAG_THRESHOLD = 5;
const SCROLL_THRESHOLD = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  definition: LabSliderDefinition;
  value: number;
  onChange: (value: number) => void;
  /** Called when a drag, a tap or a screen reader adjustment ends. */
  onChangeEnd: () => void;
}

export function Slider({ definition, value, onChange, onChangeEnd }: SliderProps) {
  const { key, label, min, max, step } = definition;
  const [width, setWidth] = useState(0);
  const percentage = `${(100 * (value - min)) / (max - min)}%` as const;

  const moveThumb = ({ x }: { x: number }) => {
    const fraction = (x - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    const nextValue = snapSliderValue(definition, min + fraction * (max - min));
    if (nextValue !== value) onChange(nextValue);
  };

  const adjustValue = ({ nativeEvent }: AccessibilityActionEvent) => {
    onChange(
      snapSliderValue(definition, value + (nativeEvent.actionName === 'increment' ? step : -step)),
    );
    onChangeEnd();
  };

  // The value changes only once a gesture is recognized, so a scroll that starts here leaves it alone.
  const drag = Gesture.Pan()
    .withTestId(`slider-drag-${key}`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate(moveThumb)
    .onEnd(onChangeEnd);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(moveThumb)
    .onEnd(onChangeEnd);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={speakSliderValue(definition, value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="h-touch justify-center"
        style={{ marginHorizontal: TRACK_INSET, paddingRight: THUMB_SIZE }}
      >
        <View className="absolute left-0 right-0 h-1.5 rounded-full bg-divider" />
        <View className="flex-row items-center">
          <View className="h-1.5 rounded-l-full bg-link" style={{ width: percentage }} />
          <View
            className="rounded-full border-[5px] border-brand bg-onBrand"
            style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
