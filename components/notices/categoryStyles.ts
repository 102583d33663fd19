import Mail from "lucide-react-native/icons/mail";
import Siren from "lucide-react-native/icons/siren";
import type { Tone } from "../../constants/theme";
import type { NoticeCategory } from "../../domain/notices/notice";
import type { IconGlyph } from "../ui/Icon";

export const CATEGORY_STYLES: Record<NoticeCategory, { tone: Tone; icon: IconGlyph }> = {
  letter: { tone: "brand", icon: Mail },
  emergency: { tone: "danger", icon: Siren },
};
