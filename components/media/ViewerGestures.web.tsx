import type { ReactNode } from "react";

/** A browser has its own pinch and double-tap zoom. */
export function ViewerGestures({ children }: { children: ReactNode }) {
  return children;
}
