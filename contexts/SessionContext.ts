import type { SignInStore } from "../stores/signInStore";
import type { UserSession } from "../stores/userSession";
import { createRequiredContext } from "./createRequiredContext";

export const [SignInContext, useSignInStore] = createRequiredContext<SignInStore>("SignInContext");

export const [SessionContext, useSession] = createRequiredContext<UserSession>("SessionContext");
