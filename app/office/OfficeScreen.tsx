import { MenuSection } from "../../components/office/MenuSection";
import { SetupGuide } from "../../components/office/SetupGuide";
import { Screen } from "../../components/ui/Screen";
import { ScrollContent } from "../../components/ui/ScrollContent";
import { useWorkspace } from "../../contexts/WorkspaceContext";
import type { TabScreenProps } from "../navigation/routeTypes";
import { OFFICE_MENU, type OfficeRoute } from "./officeMenu";

export function OfficeScreen({ navigation }: TabScreenProps<"Office">) {
  const { facility } = useWorkspace();
  const openRoute = (route: OfficeRoute) => navigation.navigate(route);
  return (
    <Screen title="Office" subtitle={facility.name}>
      <ScrollContent isWide>
        <SetupGuide onOpen={openRoute} />
        {OFFICE_MENU.map((section) => (
          <MenuSection key={section.title} {...section} onOpen={openRoute} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
