import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { Button } from "../../ui/Button";
import { RegisterExportSheet, type RegisterExportProps } from "./RegisterExportSheet";

export function RegisterExportButton(props: RegisterExportProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Print or export" icon={Share} onPress={() => setIsOpen(true)} />
      {isOpen && <RegisterExportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
