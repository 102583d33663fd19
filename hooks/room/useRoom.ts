import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useWorkspace } from "../../contexts/WorkspaceContext";

/** What every whole-room screen needs: the class's name, and a way to close once, however often Save is pressed. */
export function useRoom(classId: string) {
  const navigation = useNavigation();
  const { classes } = useWorkspace();
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return {
    className: classes.find(({ id }) => id === classId)?.name ?? "this class",
    isFinished,
    finishRound: () => setIsFinished(true),
  };
}
