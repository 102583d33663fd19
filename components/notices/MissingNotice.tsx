import Megaphone from "lucide-react-native/icons/megaphone";
import { EmptyState } from "../ui/EmptyState";

export function MissingNotice() {
  return (
    <EmptyState
      icon={Megaphone}
      title="This notice is not available"
      message="It may be a draft that was never sent. Go back to see all notices."
    />
  );
}
