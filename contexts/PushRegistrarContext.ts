import { createContext } from "react";
import type { PushRegistrar } from "../stores/push/pushRegistrar";

/** Null when push is not set up. */
export const PushRegistrarContext = createContext<PushRegistrar | null>(null);
