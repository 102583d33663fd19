import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { AddButton } from "../../components/office/AddButton";
import { PersonGrid } from "../../components/office/PersonGrid";
import { buildStaffSummary } from "../../components/office/personSummaries";
import { SearchField } from "../../components/office/SearchField";
import { CredentialsCard, type IssuedCredentials } from "../../components/office/staff/CredentialsCard";
import { StaffSheet } from "../../components/office/staff/StaffSheet";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { ScrollContent } from "../../components/ui/ScrollContent";
import type { StaffUser } from "../../domain/office/staff";
import { useClassNames } from "../../hooks/office/useClassNames";
import { useStaffSearch } from "../../hooks/office/useStaffSearch";

export function OfficeStaffScreen() {
  const getClassNames = useClassNames();
  const [query, setQuery] = useState("");
  const [sheet, setSheet] = useState<{ staffUser: StaffUser | null } | null>(null);
  const [credentials, setCredentials] = useState<IssuedCredentials | null>(null);
  const staffState = useStaffSearch(query);

  if (credentials) {
    return (
      <Screen title="Staff">
        <ScrollContent>
          <CredentialsCard credentials={credentials} onDone={() => setCredentials(null)} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title="Staff"
      actions={<AddButton subject="account" variant="header" onPress={() => setSheet({ staffUser: null })} />}
      headerContent={<SearchField label="Search staff" value={query} onChange={setQuery} />}
    >
      <Loaded
        state={staffState}
        empty={
          <EmptyState icon={Search} title="Nobody matches" message="Try a name, a login ID or a class." />
        }
      >
        {(staff) => (
          <PersonGrid
            people={staff}
            getSummary={(staffUser) => buildStaffSummary(staffUser, getClassNames(...staffUser.classIds))}
            onPress={(staffUser) => setSheet({ staffUser })}
          />
        )}
      </Loaded>
      {sheet && (
        <StaffSheet staffUser={sheet.staffUser} onIssued={setCredentials} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
