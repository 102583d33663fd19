import Baby from "lucide-react-native/icons/baby";
import BookOpen from "lucide-react-native/icons/book-open";
import Building from "lucide-react-native/icons/building";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileUp from "lucide-react-native/icons/file-up";
import Flame from "lucide-react-native/icons/flame";
import Moon from "lucide-react-native/icons/moon";
import School from "lucide-react-native/icons/school";
import Users from "lucide-react-native/icons/users";
import type { MenuItem } from "../../components/office/MenuSection";
import type { StackParamList } from "../navigation/routeTypes";

export type OfficeRoute = Exclude<Extract<keyof StackParamList, `Office${string}`>, "OfficeChild">;

export const OFFICE_MENU: { title: string; items: MenuItem<OfficeRoute>[] }[] = [
  {
    title: "Day to day",
    items: [
      {
        route: "OfficeOverview",
        title: "Overview",
        description: "Every class, live",
        icon: ChartColumn,
        tone: "success",
      },
      { route: "OfficeChildren", title: "Children", description: "Families and care", icon: Baby },
      {
        route: "OfficeCalendar",
        title: "Calendar",
        description: "Closures, absences",
        icon: CalendarDays,
        tone: "warning",
      },
      { route: "OfficeStaff", title: "Staff", description: "Accounts and roles", icon: Users, tone: "info" },
    ],
  },
  {
    title: "Records",
    items: [
      {
        route: "OfficeRegister",
        title: "Register",
        description: "Attendance, hours",
        icon: ClipboardList,
        tone: "info",
      },
      {
        route: "OfficeNotebook",
        title: "Notebook",
        description: "A child’s sent entries",
        icon: BookOpen,
        tone: "success",
      },
      { route: "OfficeSleepLog", title: "Sleep log", description: "Checks during naps", icon: Moon },
      {
        route: "OfficeDrillLog",
        title: "Drill log",
        description: "Past roll calls",
        icon: Flame,
        tone: "danger",
      },
    ],
  },
  {
    title: "Set-up",
    items: [
      {
        route: "OfficeClasses",
        title: "Classes",
        description: "Rooms, sleep checks",
        icon: School,
        tone: "warning",
      },
      { route: "OfficeImport", title: "Import", description: "From a spreadsheet", icon: FileUp },
      {
        route: "OfficeFacility",
        title: "Facility",
        description: "Name and time zone",
        icon: Building,
        tone: "neutral",
      },
    ],
  },
];
