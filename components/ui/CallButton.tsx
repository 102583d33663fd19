import Phone from "lucide-react-native/icons/phone";
import { Linking } from "react-native";
import { presentToast } from "../../stores/toastStore";
import { IconButton } from "./IconButton";

/** Tap-to-call. Show `phone` as text beside it, because many tablets cannot place a call. */
export function CallButton({ name, phone, onCall }: { name: string; phone: string; onCall?(): void }) {
  function placeCall() {
    // "+44 (0)20" marks a trunk prefix that must not be dialled after a country code.
    const digits = phone.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/[^\d+]/g, "");
    Linking.openURL(`tel:${digits}`).catch(() =>
      presentToast({ tone: "warning", message: `This device cannot place calls. Dial ${phone} on a phone.` }),
    );
    onCall?.();
  }

  return <IconButton variant="tinted" icon={Phone} label={`Call ${name}`} onPress={placeCall} />;
}
