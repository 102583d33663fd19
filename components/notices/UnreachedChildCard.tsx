import type { UnreachedChild } from "../../domain/notices/readStatus";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";
import { RecipientRow } from "./RecipientRow";

export function UnreachedChildCard({ child, className, guardians }: UnreachedChild) {
  return (
    <Card role="group" aria-label={child.name}>
      <Row>
        <Avatar name={child.name} photoPath={child.photoPath} size={36} />
        <Column fills>
          <AppText variant="name">{child.name}</AppText>
        </Column>
        <Badge label={className} />
      </Row>
      {guardians.map((guardian) => (
        <RecipientRow key={guardian.id} recipient={guardian} />
      ))}
      {guardians.length === 0 && (
        <AppText variant="captionStrong" tone="warning">
          No parent to call. Check this child’s safety card.
        </AppText>
      )}
    </Card>
  );
}
