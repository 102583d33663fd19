import type { Control } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { MEAL_NAMES, type MealName } from "../../domain/room/roomMeal";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { FormTextField } from "../ui/FormTextField";
import { RadioGroup } from "../ui/RadioGroup";

const MEAL_NAME_OPTIONS = MEAL_NAMES.map((name) => ({ value: name, label: name }));

interface MenuCardProps {
  control: Control<{ menu: string }, unknown, { menu: string }>;
  mealName: MealName;
  recentMenus: string[];
  onSelectMealName(mealName: MealName): void;
  onSelectMenu(menu: string): void;
}

export function MealMenuCard({
  control,
  mealName,
  recentMenus,
  onSelectMealName,
  onSelectMenu,
}: MenuCardProps) {
  return (
    <Card>
      <RadioGroup
        label="Which meal"
        options={MEAL_NAME_OPTIONS}
        value={mealName}
        onChange={onSelectMealName}
      />
      <FormTextField
        control={control}
        name="menu"
        label="Today's menu"
        placeholder="What was served"
        enterKeyHint="done"
      />
      {recentMenus.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.recentMenus}>
          <AppText variant="label" color="secondaryText">
            Recent
          </AppText>
          {recentMenus.map((menu) => (
            <Chip
              key={menu}
              label={menu}
              aria-label={`Recent menu: ${menu}`}
              onPress={() => onSelectMenu(menu)}
            />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ recentMenus: { alignItems: "center", gap: SPACING.small } });
