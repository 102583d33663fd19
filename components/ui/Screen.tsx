import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LAYOUT, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { useIsTablet } from "../../hooks/useIsTablet";
import { SyncStatusBar } from "../sync/SyncStatusBar";
import { Header, type HeaderProps } from "./Header";
import { ToastBar } from "./ToastBar";

export interface ScreenProps extends HeaderProps {
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** A list, or a `ScrollContent`. */
  children?: ReactNode;
}

/** The frame of every screen in the navigator. Outside the tabs it has a Back button. */
export function Screen({ footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const isTablet = useIsTablet();
  // The tab bar covers the bottom inset on a phone, and the side rail covers the left one on a tablet.
  const safeArea = {
    paddingBottom: isInTabs && !isTablet ? 0 : insets.bottom,
    paddingLeft: isInTabs && isTablet ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, !!footer && styles.screenWithFooter, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Header {...headerProps} hasBack={!isInTabs} />
        <View style={styles.body}>{children}</View>
        <ToastBar />
        <SyncStatusBar />
        {!!footer && (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  screenWithFooter: { backgroundColor: colors.card },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: {
    width: "100%",
    maxWidth: LAYOUT.readableWidth,
    alignSelf: "center",
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
}));
