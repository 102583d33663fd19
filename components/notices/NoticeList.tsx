import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import type { Notice } from "../../domain/notices/notice";
import { useStableCallback } from "../../hooks/useStableCallback";
import type { LoadState } from "../../stores/loadState";
import { List } from "../ui/List";
import { Loaded } from "../ui/Loaded";
import { NoticeCard, SELECTION_RING_WIDTH } from "./NoticeCard";

interface NoticeListProps {
  notices: Notice[];
  selectedId: string | undefined;
  /** Null unless another page has been requested and is not ready. */
  nextPageState: LoadState<unknown> | null;
  onPress(notice: Notice): void;
  onEndReached(): void;
}

export function NoticeList({ notices, selectedId, nextPageState, onPress, onEndReached }: NoticeListProps) {
  const handlePress = useStableCallback(onPress);
  return (
    <List
      data={notices}
      renderItem={({ item }) => (
        <NoticeCard notice={item} isSelected={item.id === selectedId} onPress={handlePress} />
      )}
      keyExtractor={({ id }) => id}
      getItemType={({ status }) => status}
      onEndReached={onEndReached}
      ListFooterComponent={nextPageState && <Loaded state={nextPageState}>{() => null}</Loaded>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - SELECTION_RING_WIDTH, paddingVertical: 10 },
});
