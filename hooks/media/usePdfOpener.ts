import { MESSAGES } from "../../constants/messages";
import { useServices } from "../../contexts/ServicesContext";
import { presentToast } from "../../stores/toastStore";
import { openPdf } from "../../utils/media/openPdf";

/** Returns a function that opens the stored PDF at `path`, or shows why it cannot. */
export function usePdfOpener(): (path: string) => Promise<void> {
  const { mediaStore } = useServices();
  return async (path) => {
    if (!mediaStore) return presentToast({ tone: "warning", message: MESSAGES.mediaNotSetUp });
    try {
      await openPdf(await mediaStore.getUrl(path));
    } catch {
      presentToast({
        tone: "danger",
        message: "This PDF could not be opened. Check the Wi-Fi and try again.",
      });
    }
  };
}
