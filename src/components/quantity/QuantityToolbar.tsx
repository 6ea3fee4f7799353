import { Keyboard, View } from 'react-native';

import { RichText } from '@/components/math/RichText';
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
      <RichText
        variant={text.length === 1 ? 'subtitle' : 'body'}
        font="medium"
        color={isAction ? 'link' : 'foreground'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </RichText>
    </Touchable>
  );
}

type QuantityToolbarProps = {
  /** Receives the symbol of the focused field. */
  onNext?: (symbol: string) => void;
  /** Turns Done into Solve, for a form whose own button the keyboard covers. */
  onSolve?: () => void;
};

/** The keys that a phone's decimal keypad lacks. Renders nothing until a QuantityField has focus. */
export function QuantityToolbar({ onNext, onSolve }: QuantityToolbarProps) {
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
        text={onSolve ? 'Solve' : 'Done'}
        label={onSolve ? 'Hide keyboard and solve' : 'Hide keyboard'}
        onPress={() => {
          Keyboard.dismiss();
          onSolve?.();
        }}
      />
    </View>
  );
}
