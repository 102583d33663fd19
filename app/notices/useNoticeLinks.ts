import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { NoticeLinks } from "../../components/notices/NoticeReader";
import { createId } from "../../utils/createId";
import type { StackParamList } from "../navigation/routeTypes";

export function useNoticeLinks(): NoticeLinks {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  return {
    openNotice: (noticeId) => navigation.push("NoticeDetail", { noticeId }),
    openReadStatus: (noticeId) => navigation.navigate("NoticeReadStatus", { noticeId }),
    openComposer: (followsNoticeId) =>
      navigation.navigate("NoticeCompose", {
        noticeId: createId(),
        ...(followsNoticeId && { followsNoticeId }),
      }),
  };
}
