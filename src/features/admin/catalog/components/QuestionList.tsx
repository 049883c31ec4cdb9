import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  EmptySectionCard,
  ErrorNotice,
  IconButton,
  ListGroup,
  ListRow,
  Row,
} from '@/components/common';
import { spacing } from '@/constants';
import { type MembershipPlan, type MembershipQuestion, reorderQuestions } from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';

import { describeQuestion } from '../questionText';

type QuestionListProps = { plan: MembershipPlan; onEdit: (question: MembershipQuestion) => void };

export function QuestionList({ plan, onEdit }: QuestionListProps) {
  const saveOrder = useMutation({
    mutationFn: (orderedQuestions: MembershipQuestion[]) =>
      reorderQuestions({
        path: { plan_id: plan.id },
        body: { questionIds: orderedQuestions.map(({ id }) => id) },
      }),
    onSettled: waitForRefetch,
  });
  // The new order shows while it is being saved.
  const questions = saveOrder.isPending ? saveOrder.variables : plan.questions;

  function moveQuestion(question: MembershipQuestion, targetIndex: number) {
    const orderedQuestions = questions.filter((other) => other !== question);
    orderedQuestions.splice(targetIndex, 0, question);
    saveOrder.mutate(orderedQuestions);
  }

  if (questions.length === 0) {
    return (
      <EmptySectionCard
        heading={{ title: 'No questions yet', icon: 'chatbubbles' }}
        message="Ask members what your staff need to know at each drop-off."
      />
    );
  }
  return (
    <>
      <ErrorNotice error={saveOrder.error} />
      <ListGroup>
        {questions.map((question, index) => (
          <Row gap="xs" key={question.id}>
            <View style={styles.moveButtons}>
              <IconButton
                color="primary"
                disabled={saveOrder.isPending || index === 0}
                icon="arrow-up"
                label={`Move up: ${question.prompt}`}
                onPress={() => moveQuestion(question, index - 1)}
              />
              <IconButton
                color="primary"
                disabled={saveOrder.isPending || index === questions.length - 1}
                icon="arrow-down"
                label={`Move down: ${question.prompt}`}
                onPress={() => moveQuestion(question, index + 1)}
              />
            </View>
            <Column fill>
              <ListRow
                onPress={() => onEdit(question)}
                subtitle={describeQuestion(question)}
                title={question.prompt}
              />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  moveButtons: { marginLeft: -spacing.md },
});
