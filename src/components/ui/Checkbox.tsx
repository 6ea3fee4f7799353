import { View } from 'react-native';

import { Icon } from './Icon';

/** The drawing of a tick box. The enclosing Touchable carries the role and state. */
export function Checkbox({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-md border-2 ${isChecked ? 'border-teal bg-teal' : 'border-outline'}`}
    >
      {isChecked && <Icon name="checkmark" size={18} color="canvas" />}
    </View>
  );
}
