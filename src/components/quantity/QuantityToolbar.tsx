import { Keyboard, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { insertPowerOfTen, toggleSign } from '@/domain/units/editQuantityInput';
import { useFocusedQuantityField } from '@/hooks/quantity/useQuantityKeyboard';

type ToolbarKeyProps = { text: string; label: string; onPress: () => void; isAction?: boolean };

function ToolbarKey({ text, isAction = false, ...props }: ToolbarKeyProps) {
  return (
    <Touchable
      className={`min-h-touch flex-1 items-center justify-center rounded-field ${isAction ? '' : 'bg-panel'}`}
      {...props}
    >
      <Text
        variant={text.length === 1 ? 'subtitle' : 'body'}
        font="medium"
        color={isAction ? 'link' : 'foreground'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </Text>
    </Touchable>
  );
}

type QuantityToolbarProps = {
  /** Receives the symbol of the focused field. */
  onNext?: (symbol: string) => void;
  /** Replaces Done, for a form whose action the keyboard would cover. */
  submitKey?: { label: string; onPress: () => void };
};

/** The keys that a phone's decimal keypad lacks. Renders nothing until a QuantityField has focus. */
export function QuantityToolbar({ onNext, submitKey }: QuantityToolbarProps) {
  const field = useFocusedQuantityField();
  if (!field) return null;
  return (
    <View
      role="toolbar"
      aria-label="Number keys"
      className="flex-row gap-2"
      // A pointer press would otherwise move focus out of the field.
      onPointerDown={(event) => event.preventDefault()}
    >
      <ToolbarKey text="±" label="Change sign" onPress={() => field.editText(toggleSign)} />
      <ToolbarKey
        text="×10ⁿ"
        label="Times ten to the power"
        onPress={() => field.editText(insertPowerOfTen)}
      />
      <ToolbarKey
        text={field.isShowingLetters ? '123' : 'abc'}
        label={field.isShowingLetters ? 'Switch to digits' : 'Switch to letters'}
        onPress={field.toggleLetters}
      />
      {onNext && (
        <ToolbarKey isAction text="Next" label="Next field" onPress={() => onNext(field.symbol)} />
      )}
      <ToolbarKey
        isAction
        text={submitKey?.label ?? 'Done'}
        label={submitKey ? `Hide keyboard and ${submitKey.label.toLowerCase()}` : 'Hide keyboard'}
        onPress={() => {
          Keyboard.dismiss();
          submitKey?.onPress();
        }}
      />
    </View>
  );
}
