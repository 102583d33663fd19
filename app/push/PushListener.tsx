import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { usePushNotifications } from "../../hooks/push/usePushNotifications";
import type { StackParamList } from "../navigation/routeTypes";

/** Connects pushes to their screens. It belongs inside the navigation container, and draws nothing. */
export function PushListener() {
  const navigation = useNavigation<NavigationProp<StackParamList>>();

  usePushNotifications(({ type, id }) => {
    switch (type) {
      case "notice":
        return navigation.navigate("NoticeDetail", { noticeId: id });
      case "staffPost":
        return navigation.navigate("Tabs", { screen: "Board", params: { postId: id } }, { pop: true });
      case "dailyEntry": {
        const [childId, date] = id.split("_");
        return navigation.navigate("Tabs", { screen: "Book", params: { childId, date } }, { pop: true });
      }
    }
  });

  return null;
}
