import ShieldPlus from "lucide-react-native/icons/shield-plus";
import UserRound from "lucide-react-native/icons/user-round";
import { AttendanceDetail } from "../../components/attendance/AttendanceDetail";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconButton } from "../../components/ui/IconButton";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { formatDate } from "../../domain/time/zonedTime";
import { useAttendanceRows } from "../../hooks/attendance/useAttendanceRows";
import { getLoadedData, mapLoadState } from "../../stores/loadState";
import type { StackScreenProps } from "../navigation/routeTypes";

export function AttendanceDetailScreen({ navigation, route }: StackScreenProps<"AttendanceDetail">) {
  const { classId, date, childId } = route.params;
  const rowState = mapLoadState(useAttendanceRows(classId, date), (rows) =>
    rows.find(({ day }) => day.childId === childId),
  );
  return (
    <Screen
      title={getLoadedData(rowState)?.name ?? "Attendance"}
      subtitle={formatDate(date)}
      actions={
        <IconButton
          variant="header"
          icon={ShieldPlus}
          label="Safety card"
          onPress={() => navigation.navigate("SafetyCard", { childId })}
        />
      }
    >
      <Loaded state={rowState}>
        {(row) =>
          row ? (
            <AttendanceDetail row={row} />
          ) : (
            <EmptyState
              icon={UserRound}
              title="This child is not in this class"
              message="They may have moved to another class. Go back to see who is here."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
