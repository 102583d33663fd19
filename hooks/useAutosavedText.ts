import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { useStableCallback } from "./useStableCallback";

const SAVE_DELAY_MS = 700;

const flushCallbacks = new Set<() => void>();

/** Saves every field's pending text now. Call it before Send: on a phone, pressing a button does not blur a field. */
export function flushAutosavedText(): void {
  flushCallbacks.forEach((flushText) => flushText());
}

/**
 * Props for a text field that saves after a pause in typing, on blur, on unmount and when the app leaves the
 * foreground. `saveText` also receives the text that the edit started from. While the user types, the field ignores
 * `savedText`, so the cursor never jumps. Give the component a `key` for each document that it edits.
 */
export function useAutosavedText(savedText: string, saveText: (text: string, previousText: string) => void) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const pendingEdit = useRef<{ text: string; previousText: string } | null>(null);
  const value = typedText ?? savedText;

  const flushText = useStableCallback(() => {
    const edit = pendingEdit.current;
    pendingEdit.current = null;
    if (edit && edit.text !== edit.previousText) saveText(edit.text, edit.previousText);
  });

  useEffect(() => {
    if (typedText === null) return;
    const timer = setTimeout(flushText, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText, flushText]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", flushText);
    flushCallbacks.add(flushText);
    return () => {
      subscription.remove();
      flushCallbacks.delete(flushText);
      flushText();
    };
  }, [flushText]);

  return {
    value,
    onChangeText(text: string): void {
      pendingEdit.current = { text, previousText: pendingEdit.current?.previousText ?? value };
      setTypedText(text);
    },
    onBlur(): void {
      flushText();
      setTypedText(null);
    },
  };
}
