import { Badge } from "../ui/Badge";

export function AllergyBadge({ allergies }: { allergies: string | undefined }) {
  return allergies ? <Badge tone="danger" label={`Allergy: ${allergies}`} /> : null;
}
