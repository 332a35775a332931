import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactNode, useState } from 'react';
import { type Answer, type Answers, listSimilarQuestions, type Question } from '../../importing/plan/questions';
import { describeAnswer, describeQuestion, describeRows, getRecordName } from '../../text/import-questions';
import { PREVIEW_TEXT } from '../../text/import-wizard';
import type { BadgeProps } from '../../ui/badge';
import { ChipGroup } from '../../ui/chips';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { CheckRow } from '../../ui/toggle-row';
import { useCurrency } from '../common/services';

export function QuestionRow({ question, onPress }: { question: Question; onPress: () => void }): ReactNode {
  const currency = useCurrency();
  const { title, message } = describeQuestion(question, currency);
  const badge: BadgeProps =
    question.answer === null
      ? { label: PREVIEW_TEXT.unanswered, tone: 'warning' }
      : { label: describeAnswer(question, question.answer, currency), tone: 'primary' };
  return (
    <ListRow
      icon={CircleQuestionMark}
      iconTone={badge.tone}
      title={title}
      subtitle={message}
      badge={badge}
      onPress={onPress}
    />
  );
}

interface QuestionSheetProps {
  question: Question;
  allQuestions: Question[];
  onAnswer: (answers: Answers) => void;
  onClose: () => void;
}

export function QuestionSheet({ question, allQuestions, onAnswer, onClose }: QuestionSheetProps): ReactNode {
  const currency = useCurrency();
  const [appliesToOthers, setAppliesToOthers] = useState(false);
  const { message } = describeQuestion(question, currency);
  const others = listSimilarQuestions(question, allQuestions);

  function selectAnswer(answer: Answer): void {
    const answered = appliesToOthers ? [question, ...others] : [question];
    onAnswer(Object.fromEntries(answered.map(({ key }) => [key, answer])));
    onClose();
  }

  return (
    <Sheet title={describeRows(question.records.flatMap((record) => record.rows))} onClose={onClose}>
      <Text variant="strong">{getRecordName(question.records[0])}</Text>
      <Text>{message}</Text>
      {others.length > 0 && (
        <RowGroup>
          <CheckRow
            title={PREVIEW_TEXT.getApplyToOthersLabel(others.length)}
            value={appliesToOthers}
            onChange={setAppliesToOthers}
          />
        </RowGroup>
      )}
      <ChipGroup
        label={PREVIEW_TEXT.answer}
        options={question.choices}
        value={question.answer}
        getLabel={(answer) => describeAnswer(question, answer, currency)}
        onChange={selectAnswer}
      />
    </Sheet>
  );
}
