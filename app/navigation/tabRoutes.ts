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
    createLazyScreen((chunk) => chunk.BookScreen),
  ),
  defineTab(
    "Notices",
    Megaphone,
    createLazyScreen((chunk) => chunk.NoticesScreen),
  ),
  defineTab(
    "Board",
    MessagesSquare,
    createLazyScreen((chunk) => chunk.BoardScreen),
  ),
  defineTab(
    "Office",
    Briefcase,
    createLazyScreen((chunk) => chunk.OfficeScreen),
  ),
  defineTab(
    "Settings",
    Settings,
    createLazyScreen((chunk) => chunk.SettingsScreen),
  ),
];
