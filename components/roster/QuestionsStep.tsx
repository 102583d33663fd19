import { StyleSheet, View } from "react-native";
import { LAYOUT, SPACING } from "../../constants/theme";
import { formatCount } from "../../domain/text";
import type { ImportReview, RosterImport } from "../../hooks/roster/useRosterImport";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { List } from "../ui/List";
import { Screen } from "../ui/Screen";
import { ImportFooter } from "./ImportFooter";
import { QuestionCard } from "./QuestionCard";

/** Below this count, answering one at a time is quick and safer. */
const MIN_BULK_ANSWER_COUNT = 5;

export function QuestionsStep({
  rosterImport,
  review,
}: {
  rosterImport: RosterImport;
  review: ImportReview;
}) {
  const { file, preview, answers } = review;
  const { addAnswers, submitAnswers } = rosterImport;
  // An answer can raise further questions, and those go first.
  const questions = [...preview.questions].sort(
    (first, second) => Number(first.answer !== null) - Number(second.answer !== null),
  );
  const openQuestions = questions.filter(
    ({ id, options }) => !options.some(({ value }) => value === answers[id]),
  );
  const namesakeCount = questions.filter(({ namesakeAnswer }) => namesakeAnswer).length;

  function acceptNamesakes() {
    addAnswers(
      Object.fromEntries(
        openQuestions.flatMap(({ id, namesakeAnswer }) => (namesakeAnswer ? [[id, namesakeAnswer]] : [])),
      ),
    );
  }

  const bulkBanner = (
    <View style={styles.item}>
      <Banner
        tone="info"
        message={`${namesakeCount} rows each match one child by name, with no birth date to confirm it.`}
      >
        <Button label="They are the same children" variant="text" onPress={acceptNamesakes} />
      </Banner>
    </View>
  );
  return (
    <Screen
      title="Before you import"
      subtitle={file.name}
      footer={
        <ImportFooter
          rosterImport={rosterImport}
          label="Continue"
          disabledReason={
            openQuestions.length > 0 && `${formatCount(openQuestions.length, "question")} left to answer.`
          }
          onPress={submitAnswers}
        />
      }
    >
      <List
        key={questions[0]?.id}
        data={questions}
        extraData={answers}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={namesakeCount >= MIN_BULK_ANSWER_COUNT ? bulkBanner : null}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <QuestionCard
              question={item}
              answer={answers[item.id]}
              onAnswer={(answer) => addAnswers({ [item.id]: answer })}
            />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.gutter },
  item: {
    width: "100%",
    maxWidth: LAYOUT.readableWidth,
    alignSelf: "center",
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.medium,
  },
});
