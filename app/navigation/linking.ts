import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import type { StackParamList } from "./routeTypes";
import { STACK_ROUTES } from "./stackRoutes";
import { TAB_ROUTES } from "./tabRoutes";

function getPathsByName(routes: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: ["plumlet://"],
  config: {
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: getPathsByName(TAB_ROUTES) }, ...getPathsByName(STACK_ROUTES) },
  },
  // Opens a screen above the tab that its path starts with, so that Back after a reload returns to that tab.
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const tab = TAB_ROUTES.find((tabRoute) => path.startsWith(`/${tabRoute.path}/`));
    if (!state || !tab) return state;
    const tabsRoute = { name: "Tabs", state: { routes: [{ name: tab.name }] } };
    return { ...state, routes: [tabsRoute, ...state.routes.slice(1)] };
  },
};
