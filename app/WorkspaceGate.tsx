import { useEffect, useMemo } from "react";
import { WelcomeLayout } from "../components/account/WelcomeLayout";
import { UploadQueueProvider } from "../components/media/UploadQueueProvider";
import { Button } from "../components/ui/Button";
import { Card } from "../components/ui/Card";
import { Loaded } from "../components/ui/Loaded";
import { Spinner } from "../components/ui/Spinner";
import { useSession, useSignInStore } from "../contexts/SessionContext";
import { WorkspaceContext } from "../contexts/WorkspaceContext";
import { useSignInRevocation } from "../hooks/account/useSignInRevocation";
import { useLiveDocument, useLiveDocuments } from "../hooks/useLiveDocuments";
import { getClassesSource, getFacilitySource, getStaffUserSource } from "../lib/office/sources";
import { combineLoadStates, getLoadedData } from "../stores/loadState";
import { createLazyScreen } from "./navigation/lazyScreen";
import { RootNavigator } from "./navigation/RootNavigator";

const FirstPasswordScreen = createLazyScreen((chunk) => chunk.FirstPasswordScreen);

/** Loads the user, the facility and its classes, and mounts the navigator once it has all three. */
export function WorkspaceGate() {
  const { signOut } = useSignInStore();
  const userState = useLiveDocument(getStaffUserSource(useSession().client.uid));
  const user = getLoadedData(userState);
  const isDisabled = userState.status === "ready" && !user?.active;
  const hasAccess = !!user?.active && !user.mustChangePassword;
  const facilityState = useLiveDocument(hasAccess ? getFacilitySource() : null);
  const classesState = useLiveDocuments(hasAccess ? getClassesSource() : null);
  const facility = getLoadedData(facilityState);
  const classes = getLoadedData(classesState);
  const workspace = useMemo(
    () => user && facility && classes && { user, facility, classes },
    [user, facility, classes],
  );

  useEffect(() => {
    if (isDisabled) void signOut("disabled");
  }, [isDisabled, signOut]);

  useSignInRevocation(user);

  if (user?.active && user.mustChangePassword) return <FirstPasswordScreen user={user} />;

  if (workspace) {
    return (
      <WorkspaceContext value={workspace}>
        <UploadQueueProvider>
          <RootNavigator />
        </UploadQueueProvider>
      </WorkspaceContext>
    );
  }

  const state = combineLoadStates(
    userState,
    combineLoadStates(facilityState, classesState, () => null),
    () => null,
  );
  if (state.status === "loading") return <Spinner />;
  return (
    <WelcomeLayout>
      <Card>
        <Loaded state={state}>{() => null}</Loaded>
        <Button label="Sign out" variant="text" onPress={() => signOut("requested")} />
      </Card>
    </WelcomeLayout>
  );
}
