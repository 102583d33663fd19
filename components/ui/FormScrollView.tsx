import { createContext, use, useCallback, useEffect, useRef } from "react";
import { Keyboard, ScrollView, type ScrollViewProps, type View } from "react-native";

/** Leaves room for the hint or error under a field. */
const FIELD_CLEARANCE = 32;

const RevealFieldContext = createContext<((field: View) => void) | null>(null);

/**
 * A `ScrollView` that keeps its focused field above the keyboard. `KeyboardAvoidingView` shrinks the viewport, and
 * unlike Android, iOS does not scroll to the focused view afterwards.
 */
export function FormScrollView(scrollProps: Pick<ScrollViewProps, "children" | "contentContainerStyle">) {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const revealField = useCallback((field: View) => {
    scrollView.current?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      field.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const overflow = fieldTop + fieldHeight + FIELD_CLEARANCE - (viewportTop + viewportHeight);
        // A field taller than the viewport keeps its first line visible.
        const distance = Math.min(overflow, fieldTop - viewportTop);
        if (distance > 0) scrollView.current?.scrollTo({ y: scrollOffset.current + distance });
      });
    });
  }, []);

  return (
    <RevealFieldContext value={revealField}>
      <ScrollView
        {...scrollProps}
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      />
    </RevealFieldContext>
  );
}

/** Returns a ref for a field's frame, which the nearest `FormScrollView` keeps visible while `isFocused`. */
export function useFieldReveal(isFocused: boolean) {
  const revealField = use(RevealFieldContext);
  const field = useRef<View>(null);

  useEffect(() => {
    if (!isFocused || !revealField) return;
    const revealOwnField = () => field.current && revealField(field.current);
    if (Keyboard.isVisible()) revealOwnField();
    const subscription = Keyboard.addListener("keyboardDidShow", revealOwnField);
    return () => subscription.remove();
  }, [isFocused, revealField]);

  return field;
}
