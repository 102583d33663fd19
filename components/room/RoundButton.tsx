import { formatCount } from "../../domain/text";
import { Button } from "../ui/Button";

interface RoundButtonProps {
  /** Such as "Save", which becomes "Save for 12 children". */
  verb: string;
  childCount: number;
  /** The label while `childCount` is 0, which says why the button is disabled. */
  emptyLabel: string;
  isBusy: boolean;
  onPress(): void;
}

export function RoundButton({ verb, childCount, emptyLabel, ...buttonProps }: RoundButtonProps) {
  const label = childCount === 0 ? emptyLabel : `${verb} for ${formatCount(childCount, "child", "children")}`;
  return <Button {...buttonProps} label={label} disabled={childCount === 0} />;
}
