import { Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ThemeScope } from './ThemeScope';
import { ToastHost } from './ToastHost';

const TOP_MARGIN = 16;

export function Sheet({ isOpen, ...panelProps }: SheetPanelProps & { isOpen: boolean }) {
  const { isReduceMotionEnabled } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope>
          <Pressable
            aria-hidden
            accessible={false}
            focusable={false}
            className="absolute inset-0 bg-scrim/70"
            onPress={panelProps.onClose}
          />
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the home bar, and so also the padding that SheetPanel adds for it.
            keyboardVerticalOffset={-insets.bottom}
            pointerEvents="box-none"
            style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + TOP_MARGIN }}
          >
            <SheetPanel {...panelProps} />
          </KeyboardAvoidingView>
          <ToastHost />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
