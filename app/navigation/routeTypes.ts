import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LocalDate } from "../../domain/schemas";

type ChildDayParams = { classId: string; date: LocalDate; childId: string };
type ReportParams = { from?: LocalDate; to?: LocalDate; classId?: string; childId?: string } | undefined;

export type TabParamList = {
  Today: { date?: LocalDate } | undefined;
  Book: { date?: LocalDate; childId?: string } | undefined;
  Notices: { noticeId?: string } | undefined;
  Board: { postId?: string } | undefined;
  Office: undefined;
  Settings: undefined;
};

/** Params are strings, because a browser restores them from the address on reload. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AttendanceDetail: ChildDayParams;
  SafetyCard: { childId: string };
  RollCall: { classId?: string } | undefined;
  ChildDayEntry: ChildDayParams;
  RoomMeal: { classId: string };
  RoomNap: { classId: string };
  RoomToileting: { classId: string };
  SleepCheck: { classId: string };
  SendAll: { classId: string };
  NoticeCompose: { noticeId: string; followsNoticeId?: string };
  NoticeDetail: { noticeId: string };
  NoticeReadStatus: { noticeId: string };
  PostCompose: undefined;
  ChangePassword: undefined;
  OfficeOverview: undefined;
  OfficeChildren: undefined;
  OfficeChild: { childId: string };
  OfficeClasses: undefined;
  OfficeStaff: undefined;
  OfficeFacility: undefined;
  OfficeCalendar: undefined;
  OfficeImport: undefined;
  OfficeRegister: ReportParams;
  OfficeNotebook: ReportParams;
  OfficeSleepLog: ReportParams;
  OfficeDrillLog: ReportParams;
};

export type StackScreenProps<TName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  TName
>;

export type TabScreenProps<TName extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, TName>,
  NativeStackScreenProps<StackParamList>
>;

// Types `useNavigation()` in components, which cannot import this file.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
