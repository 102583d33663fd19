import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { FormScrollView } from "../ui/FormScrollView";
import { Gradient } from "../ui/Gradient";
import { Logo } from "../ui/Logo";
import { Column } from "../ui/Stack";

/** The full-gradient frame of the screens that come before the navigator. */
export function WelcomeLayout({ children }: { children: ReactNode }) {
  return (
    <Gradient style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <FormScrollView contentContainerStyle={styles.content}>
            <Column gap="small" style={styles.brand}>
              <Logo />
              <AppText role="heading" variant="display" color="onSolid">
                Plumlet
              </AppText>
              <AppText color="onSolid" style={styles.tagline}>
                The day’s care, in one place
              </AppText>
            </Column>
            {children}
          </FormScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    gap: SPACING.large,
    padding: 20,
  },
  tagline: { textAlign: "center" },
  brand: { alignItems: "center" },
});
