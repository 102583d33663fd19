import { registerRootComponent } from "expo";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { WelcomeLayout } from "../components/account/WelcomeLayout";
import { AppText } from "../components/ui/AppText";
import { Card } from "../components/ui/Card";

/** Starts, in place of the app, a screen that names the environment variables which the build lacked. */
export function reportMissingSettings(missingNames: string[]): void {
  registerRootComponent(() => (
    <SafeAreaProvider>
      <WelcomeLayout>
        <Card title="This build is not set up">
          <AppText>Set these environment variables and build again:</AppText>
          <AppText variant="captionStrong" selectable>
            {missingNames.join("\n")}
          </AppText>
        </Card>
      </WelcomeLayout>
    </SafeAreaProvider>
  ));
}
