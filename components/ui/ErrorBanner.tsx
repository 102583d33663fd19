import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Banner } from "./Banner";

/** Renders nothing when `message` is null. */
export function ErrorBanner({ message }: { message: string | null }) {
  useAnnouncement(message);
  return message === null ? null : <Banner tone="danger" icon={CircleAlert} message={message} />;
}
