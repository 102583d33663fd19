import { create } from "zustand";
import type { Tone } from "../constants/theme";

export const TOAST_DURATION_MS = 6_000;

export interface Toast {
  message: string;
  tone: Tone;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;
let queuedToast: Toast | null = null;

/** Replaces any toast on screen. */
export function presentToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
}

/**
 * Presents `toast` once no other is on screen, so that an event which the user did not cause never takes away an
 * Undo or an error. Only the latest one waits.
 */
export function enqueueToast(toast: Toast): void {
  if (useToastStore.getState().toast) queuedToast = toast;
  else presentToast(toast);
}

/** Removes the toast on screen and the queued one. */
export function clearToasts(): void {
  clearTimeout(dismissTimer);
  queuedToast = null;
  useToastStore.setState({ toast: null });
}

export function dismissToast(): void {
  const nextToast = queuedToast;
  clearToasts();
  if (nextToast) presentToast(nextToast);
}
