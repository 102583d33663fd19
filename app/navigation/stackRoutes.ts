import type { ComponentType } from "react";
import { createLazyScreen } from "./lazyScreen";
import type { StackParamList, StackScreenProps } from "./routeTypes";

function defineRoute<TName extends keyof StackParamList>(
  name: TName,
  path: string,
  importScreen: () => Promise<ComponentType<StackScreenProps<TName>>>,
) {
  // The signature has checked the screen's props against its name, so the list can drop them.
  return { name, path, component: createLazyScreen(importScreen) as ComponentType<object> };
}

/** Every screen above the tabs, with its address in a browser. */
export const STACK_ROUTES = [
  defineRoute(
    "AttendanceDetail",
    "attendance/:classId/:date/:childId",
    async () => (await import("../attendance/screens")).AttendanceDetailScreen,
  ),
];
