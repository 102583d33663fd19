import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Banner } from "./Banner";

/** Renders nothing when `message` is null. */
export function ErrorBanner({ message }: { message: string | null }) {
  return message === null ? null : <Banner tone="danger" icon={CircleAlert} message={message} />;
}
