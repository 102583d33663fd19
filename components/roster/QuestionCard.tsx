import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { RADIUS, SPACING } from "../../constants/theme";
import type { Question } from "../../domain/roster/importPreview";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Column } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

interface QuestionCardProps {
  question: Question;
  answer: string | undefined;
  onAnswer(answer: string): void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps) {
  const styles = useStyles();
  return (
    <Card title={question.title} icon={CircleQuestionMark}>
      <AppText color="secondaryText">{question.explanation}</AppText>
      <Column role="radiogroup" aria-label={question.title} gap="small">
        {question.options.map(({ value, label, detail }) => {
          const isSelected = value === answer;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${label}. ${detail}`}
              onPress={() => onAnswer(value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <ListRow
                title={label}
                subtitle={detail}
                leading={
                  <Icon
                    glyph={isSelected ? CircleCheck : Circle}
                    color={isSelected ? "primary" : "strongBorder"}
                  />
                }
              />
            </Touchable>
          );
        })}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderWidth: 2,
    borderRadius: RADIUS.input,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
