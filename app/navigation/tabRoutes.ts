import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ComponentType } from "react";
import type { IconGlyph } from "../../components/ui/Icon";
import { TodayScreen } from "../attendance/TodayScreen";
import type { TabParamList, TabScreenProps } from "./routeTypes";

interface TabRoute {
  name: keyof TabParamList;
  path: string;
  icon: IconGlyph;
  component: ComponentType<object>;
}

function defineTab<TName extends keyof TabParamList>(
  name: TName,
  icon: IconGlyph,
  component: ComponentType<TabScreenProps<TName>>,
): TabRoute {
  // The signature has checked the screen's props against its name, so the list can drop them.
  return { name, path: name.toLowerCase(), icon, component: component as ComponentType<object> };
}

export const TAB_ROUTES = [defineTab("Today", LayoutGrid, TodayScreen)];
