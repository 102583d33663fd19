import BookOpen from "lucide-react-native/icons/book-open";
import Briefcase from "lucide-react-native/icons/briefcase";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Settings from "lucide-react-native/icons/settings";
import type { ComponentType } from "react";
import type { IconGlyph } from "../../components/ui/Icon";
import { TodayScreen } from "../attendance/TodayScreen";
import { createLazyScreen } from "./lazyScreen";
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

export const TAB_ROUTES = [
  defineTab("Today", LayoutGrid, TodayScreen),
  defineTab(
    "Book",
    BookOpen,
    createLazyScreen(async () => (await import("../book/screens")).BookScreen),
  ),
  defineTab(
    "Notices",
    Megaphone,
    createLazyScreen(async () => (await import("../notices/screens")).NoticesScreen),
  ),
  defineTab(
    "Board",
    MessagesSquare,
    createLazyScreen(async () => (await import("../board/screens")).BoardScreen),
  ),
  defineTab(
    "Office",
    Briefcase,
    createLazyScreen(async () => (await import("../office/screens")).OfficeScreen),
  ),
  defineTab(
    "Settings",
    Settings,
    createLazyScreen(async () => (await import("../settings/screens")).SettingsScreen),
  ),
];
