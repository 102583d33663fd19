import { ClassList } from "../../components/account/ClassList";
import { WelcomeLayout } from "../../components/account/WelcomeLayout";
import { AppText } from "../../components/ui/AppText";
import { Card } from "../../components/ui/Card";

export function ClassPickerScreen() {
  return (
    <WelcomeLayout>
      <Card title="Choose a class">
        <ClassList />
        <AppText variant="caption" color="secondaryText">
          This device remembers your choice. Tap the class name in the header to change it.
        </AppText>
      </Card>
    </WelcomeLayout>
  );
}
