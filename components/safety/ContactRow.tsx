import OctagonX from "lucide-react-native/icons/octagon-x";
import type { ReactNode } from "react";
import type { Contact } from "../../domain/safety/contacts";
import { Badge } from "../ui/Badge";
import { CallButton } from "../ui/CallButton";
import { ListRow } from "../ui/ListRow";
import { formatPhone } from "./formatPhone";

interface ContactRowProps {
  contact: Contact;
  /** Shown before the call button. */
  accessory?: ReactNode;
  onCall?(): void;
}

export function ContactRow({
  contact: { name, relation, phone, isBarred },
  accessory,
  onCall,
}: ContactRowProps) {
  return (
    <ListRow
      title={name}
      subtitle={[relation, formatPhone(phone)].filter(Boolean).join(" · ")}
      trailing={
        isBarred ? (
          <Badge tone="danger" icon={OctagonX} label="Do not release" />
        ) : (
          <>
            {accessory}
            {phone !== null && <CallButton name={name} phone={phone} onCall={onCall} />}
          </>
        )
      }
    />
  );
}
