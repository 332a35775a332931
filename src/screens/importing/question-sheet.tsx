import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactNode, useState } from 'react';
import type { ImportPlan } from '../../importing/plan/plan-import';
import {
  type Answer,
  type Answers,
  isCorrectionQuestion,
  listSimilarQuestions,
  type Question,
} from '../../importing/plan/questions';
import { describeAnswer, describeQuestion } from '../../importing/wording/questions';
import type { BadgeProps } from '../../ui/badge';
import { ChipGroup } from '../../ui/chips';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { CheckRow } from '../../ui/toggle-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

export function QuestionRow({
  plan,
  question,
  onPress,
}: {
  plan: ImportPlan;
  question: Question;
  onPress: () => void;
}): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { title, message } = describeQuestion(t, plan, question);
  const badge: BadgeProps =
    question.answer === null
      ? {
          label: t(isCorrectionQuestion(question) ? 'importPreview.unchanged' : 'importPreview.unanswered'),
          tone: 'warning',
        }
      : { label: describeAnswer(t, question, question.answer, currency), tone: 'primary' };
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
  plan: ImportPlan;
  question: Question;
  onAnswer: (answers: Answers) => void;
  onClose: () => void;
}

export function QuestionSheet({ plan, question, onAnswer, onClose }: QuestionSheetProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const [appliesToOthers, setAppliesToOthers] = useState(false);
  const { title, message } = describeQuestion(t, plan, question);
  const others = listSimilarQuestions(question, plan.questions);

  function selectAnswer(answer: Answer): void {
    const answered = appliesToOthers ? [question, ...others] : [question];
    onAnswer(Object.fromEntries(answered.map(({ key }) => [key, answer])));
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      {others.length > 0 && (
        <RowGroup>
          <CheckRow
            title={t('importPreview.applyToOthers', { count: others.length })}
            value={appliesToOthers}
            onChange={setAppliesToOthers}
          />
        </RowGroup>
      )}
      <ChipGroup
        label={t('importPreview.answer')}
        options={question.choices}
        value={question.answer}
        getLabel={(answer) => describeAnswer(t, question, answer, currency)}
        onChange={selectAnswer}
      />
    </Sheet>
  );
}
