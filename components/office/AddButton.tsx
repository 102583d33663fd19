import Plus from "lucide-react-native/icons/plus";
import { Button } from "../ui/Button";

interface AddButtonProps {
  /** Completes the accessible name, as in "Add child". */
  subject: string;
  variant?: "text" | "header";
  onPress(): void;
}

export function AddButton({ subject, variant = "text", onPress }: AddButtonProps) {
  return <Button label="Add" aria-label={`Add ${subject}`} icon={Plus} variant={variant} onPress={onPress} />;
}
