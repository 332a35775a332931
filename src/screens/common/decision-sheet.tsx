import { type ReactNode, useState } from 'react';
import type { ReadContext } from '../../books/context';
import { type EntrySummary, getEntrySummariesById } from '../../books/entries/entry-summary';
import {
  type Decision,
  type Decisions,
  type EntryQuestion,
  findAnswer,
  QUESTION_OPTIONS,
} from '../../domain/decisions';
import { formatCustomerName, getDocumentTitle, getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { Card } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from './services';
import { useBooksQuery } from './use-books-query';

interface QuestionCardsProps {
  questions: EntryQuestion[];
  decisions: Decisions;
  onChange: (decisions: Decisions) => void;
}

function getOptionLabel(t: Translator, { topic }: EntryQuestion, option: Decision): string {
  const isKept = option === 'keep';
  return t(`questions.${topic}.${isKept ? 'keep' : 'change'}`);
}

async function findEntrySummary(context: ReadContext, entryId: number): Promise<EntrySummary | null> {
  return (await getEntrySummariesById(context, [entryId])).get(entryId) ?? null;
}

/** One command can ask about several customers. The line has its height before the name is read, so no chip moves. */
function CustomerName({ entryId }: { entryId: number }): ReactNode {
  const t = useTranslator();
  const entry = useBooksQuery(findEntrySummary, entryId);
  return <Text variant="strong">{entry ? formatCustomerName(t, entry) : '\u00a0'}</Text>;
}

/** One card for each question. No answer is preselected. */
export function QuestionCards({ questions, decisions, onChange }: QuestionCardsProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return questions.map((question) => {
    const { topic, entry } = question;
    const label = joinDetails(
      entry.kind === 'payment' && getDocumentTitle(t, entry),
      getEntryTitle(t, entry),
      formatMoney(Math.abs(entry.amount), currency),
      formatDate(t, entry.date),
    );
    return (
      <Card key={entry.id}>
        <CustomerName entryId={entry.id} />
        <Text>{label}</Text>
        <Text tone="muted">{t(`questions.${topic}.message`)}</Text>
        <ChipGroup<Decision>
          label={label}
          options={QUESTION_OPTIONS[topic]}
          value={findAnswer(question, decisions)}
          getLabel={(option) => getOptionLabel(t, question, option)}
          onChange={(decision) => onChange({ ...decisions, [entry.id]: decision })}
        />
      </Card>
    );
  });
}

interface DecisionSheetProps {
  questions: EntryQuestion[];
  onConfirm: (decisions: Decisions) => void;
  onClose: () => void;
}

/** Asks the questions of a command that was started without a review. */
export function DecisionSheet({ questions, onConfirm, onClose }: DecisionSheetProps): ReactNode {
  const t = useTranslator();
  const [decisions, setDecisions] = useState<Decisions>({});
  const isComplete = questions.every((question) => findAnswer(question, decisions) !== null);
  const footer = <Button label={t('common.continue')} disabled={!isComplete} onPress={() => onConfirm(decisions)} />;
  return (
    <Sheet title={t('questions.title')} onClose={onClose} footer={footer}>
      <QuestionCards questions={questions} decisions={decisions} onChange={setDecisions} />
    </Sheet>
  );
}
