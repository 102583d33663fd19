import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LocalDate } from "../../domain/schemas";

type ChildDayParams = { classId: string; date: LocalDate; childId: string };

export type TabParamList = {
  Today: { date?: LocalDate } | undefined;
  Book: { date?: LocalDate; childId?: string } | undefined;
  Notices: undefined;
  Board: undefined;
  Office: undefined;
  Settings: undefined;
};

/** Params are strings, because a browser restores them from the address on reload. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AttendanceDetail: ChildDayParams;
};

export type StackScreenProps<TName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  TName
>;

export type TabScreenProps<TName extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, TName>,
  NativeStackScreenProps<StackParamList>
>;
