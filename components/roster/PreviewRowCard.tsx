import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import type { PreviewRow } from "../../domain/roster/importPreview";
import { AllergyBadge } from "../safety/AllergyBadge";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Row } from "../ui/Stack";

export function PreviewRowCard({ row: { location, status, name, allergies, details } }: { row: PreviewRow }) {
  return (
    <Card role="group" aria-label={location} style={styles.card}>
      <Row>
        <Row wraps fills>
          <AppText variant="name">{name || "No name"}</AppText>
          <AllergyBadge allergies={allergies} />
        </Row>
        <AppText variant="caption" color="secondaryText" style={styles.location}>
          {location}
        </AppText>
      </Row>
      {details.map((detail, index) => (
        <AppText
          key={index}
          variant="caption"
          color={status === "changed" ? "text" : "secondaryText"}
          tone={status === "problem" ? "danger" : undefined}
        >
          {detail}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny, marginBottom: SPACING.small },
  location: { maxWidth: "45%", alignSelf: "flex-start" },
});
