import { memo } from "react";
import { HandoverBanner } from "../../components/board/HandoverBanner";
import { MissingDepartureBanner } from "../../components/safety/MissingDepartureBanner";
import { SleepCheckBanner } from "../../components/sleep/SleepCheckBanner";
import type { ClassRoom } from "../../domain/office/classRoom";
import type { TabScreenProps } from "../navigation/routeTypes";

interface TodayBannersProps extends Pick<TabScreenProps<"Today">, "navigation"> {
  classRoom: ClassRoom;
}

export const TodayBanners = memo(function TodayBanners({ classRoom, navigation }: TodayBannersProps) {
  const classId = classRoom.id;
  return (
    <>
      <MissingDepartureBanner
        classId={classId}
        onOpenDetail={({ date, childId }) =>
          navigation.navigate("AttendanceDetail", { classId, date, childId })
        }
      />
      <HandoverBanner classId={classId} onPress={(postId) => navigation.navigate("Board", { postId })} />
      <SleepCheckBanner
        classRoom={classRoom}
        onPress={() => navigation.navigate("SleepCheck", { classId })}
      />
    </>
  );
});
