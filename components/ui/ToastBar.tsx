import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { useActiveTheme } from "../../hooks/useActiveTheme";
import { dismissToast, useToastStore, type Toast } from "../../stores/toastStore";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

/** The toast takes the place of a list's last row, so a tap already on its way there must not press its action. */
const ACTION_DELAY_MS = 1_000;

export function ToastBar() {
  const { tones } = useActiveTheme();
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));
  const [enabledToast, setEnabledToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setEnabledToast(toast), ACTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  function runAction() {
    dismissToast();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.toast, { backgroundColor: tones[tone].solid }]}>
      <AppText variant="strong" color="onSolid" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable disabled={enabledToast !== toast} onPress={runAction} style={styles.action}>
          <AppText variant="name" color="onSolid" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      <IconButton variant="onSolid" icon={X} label="Dismiss message" onPress={dismissToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACING.gutter,
    marginVertical: 6,
    paddingLeft: 14,
    paddingVertical: 2,
    borderRadius: RADIUS.input,
  },
  message: { flex: 1, marginVertical: SPACING.tiny },
  action: { minHeight: LAYOUT.touchTarget, justifyContent: "center", paddingHorizontal: SPACING.medium },
  actionLabel: { textDecorationLine: "underline" },
});
