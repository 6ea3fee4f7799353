import { useRef } from 'react';
import type { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useScreenScroll } from '@/hooks/useScreenScroll';

/** `fieldNames` is in display order. `formRef` must be the first view in the scrolled content. */
export function useErrorScroll<FieldName extends string>(fieldNames: readonly FieldName[]) {
  const { scrollRef, scrollToOffset } = useScreenScroll();
  const formRef = useRef<View>(null);
  const fieldViewsRef = useRef<Partial<Record<FieldName, View | null>>>({});

  function setFieldView(name: FieldName, view: View | null) {
    fieldViewsRef.current[name] = view;
  }

  async function scrollToFirstError(errors: Partial<Record<FieldName, unknown>>) {
    // The closing keyboard moves the scroll view itself, which would cancel an earlier scroll.
    await KeyboardController.dismiss();
    const firstInvalidName = fieldNames.find((name) => errors[name]);
    if (!firstInvalidName || !formRef.current) return;
    fieldViewsRef.current[firstInvalidName]?.measureLayout(formRef.current, (_, y) =>
      scrollToOffset(y),
    );
  }

  return { scrollRef, formRef, setFieldView, scrollToFirstError };
}
