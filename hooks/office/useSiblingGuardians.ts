import { useSession } from "../../contexts/SessionContext";
import { buildGuardianValues } from "../../domain/office/childForm";
import { fetchSource } from "../../lib/firebase/readSource";
import { getChildContactsSource } from "../../lib/safety/sources";

/** Returns a function that reads a child's guardians as values for the child form. */
export function useSiblingGuardians() {
  const { client } = useSession();
  return async (siblingId: string) =>
    (await fetchSource(client, getChildContactsSource(siblingId))).documents.map(buildGuardianValues);
}
