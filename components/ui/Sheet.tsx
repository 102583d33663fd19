import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { useIsTablet } from "../../hooks/useIsTablet";
import { AppText } from "./AppText";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";

interface SheetProps {
  title: string;
  onClose(): void;
  /** Buttons that stay above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Set while the sheet holds typed text, so that a stray tap outside cannot discard it. */
  ignoresBackdrop?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a tablet. Mount it to open it. iOS cannot present two siblings at once. */
export function Sheet({ title, onClose, footer, ignoresBackdrop, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const safeArea = {
    paddingBottom: Math.max(insets.bottom, SPACING.gutter),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => !ignoresBackdrop}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isTablet && styles.centredFrame, { paddingTop: insets.top + SPACING.gutter }]}
      >
        <View onAccessibilityEscape={onClose} style={[styles.sheet, isTablet ? styles.dialog : safeArea]}>
          <Row style={styles.titleRow}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          {footer !== undefined && (
            <Column gap="small" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  centredFrame: { justifyContent: "center", alignItems: "center" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  dialog: {
    width: 480,
    marginBottom: SPACING.gutter,
    paddingBottom: SPACING.gutter,
    borderRadius: RADIUS.sheet,
  },
  titleRow: { paddingTop: SPACING.medium, paddingLeft: SPACING.gutter, paddingRight: SPACING.small },
  title: { flex: 1 },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.small },
}));
