import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { spacing } from '@/theme';

interface QuestionCardProps<Value> {
  title: string;
  detail: string;
  choices: readonly { value: Value; label: string }[];
  /** Undefined while the question is open. */
  answer: Value | undefined;
  onAnswer(answer: Value): void;
}

export function QuestionCard<Value>({
  title,
  detail,
  choices,
  answer,
  onAnswer,
}: QuestionCardProps<Value>) {
  return (
    <Card isAccented={answer === undefined} style={styles.card}>
      <AppText variant="title">{title}</AppText>
      <AppText variant="caption" color="textMuted">
        {detail}
      </AppText>
      <View style={styles.choices}>
        {choices.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: spacing.sm,
  },
});
