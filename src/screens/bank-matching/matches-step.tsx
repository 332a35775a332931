import { type ReactNode, useState } from 'react';
import { confirmBankMatches } from '../../books/imports/bank-matches';
import { type LineMatch, listProposedMatches } from '../../importing/bank/match-statement';
import type { Layout } from '../../importing/table/layout';
import type { RowError } from '../../importing/table/row-error';
import { describeRowError } from '../../importing/wording/problems';
import { groupBy } from '../../lib/collections';
import type { Translator } from '../../text/translator';
import { InlineWarning } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SectionList } from '../../ui/list';
import type { ListSection } from '../../ui/list-cells';
import { Screen } from '../../ui/screen';
import { useTapGuard } from '../../ui/tap-guard';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAction } from '../common/use-action';
import { useKeepAwake } from '../common/use-keep-awake';
import { ErrorRow } from '../importing/error-row';
import { LabelledProgress } from '../importing/step-screen';
import { useAppNavigation } from '../routes';
import { AddedBanner } from './added-banner';
import { LineRow } from './line-row';
import { LineSheet } from './line-sheet';
import { StatementSummary } from './statement-summary';
import { useMatching } from './use-matching';

type Item = LineMatch | RowError;

const SECTIONS = ['returns', 'unmatched', 'errors', 'proposed', 'recorded', 'ignored'] as const;

function getSection(item: Item): (typeof SECTIONS)[number] {
  if (!('line' in item)) return 'errors';
  switch (item.status) {
    case 'proposed':
    case 'unmatched':
      return item.line.isCredit ? item.status : 'returns';
    case 'reversed':
      return 'returns';
    case 'recorded':
      return 'recorded';
    case 'returned':
    case 'ignored':
      return 'ignored';
  }
}

function buildSections(t: Translator, items: Item[]): ListSection<Item>[] {
  const groups = groupBy(items, getSection);
  return SECTIONS.map((section) => ({
    title: t(`bankMatching.sections.${section}`),
    items: groups.get(section) ?? [],
  }));
}

interface MatchesStepProps {
  subtitle: string;
  layout: Layout<'bank'>;
  /** Offers the workbook's other sheets. */
  sheetChooser: ReactNode;
  onChangeColumns: () => void;
}

export function MatchesStep({ subtitle, layout, sheetChooser, onChangeColumns }: MatchesStepProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const navigation = useAppNavigation();
  const { result, fraction, ...summaryProps } = useMatching(layout);
  const [isUntickedByLine, setIsUntickedByLine] = useState<Record<number, boolean>>({});
  const [openMatch, setOpenMatch] = useState<LineMatch | null>(null);
  const [changedLineId, setChangedLineId] = useState<number | null>(null);

  const matches = result?.matches ?? [];
  const ticked = listProposedMatches(matches).filter(({ line }) => !isUntickedByLine[line.id]);
  const bounceCount = ticked.filter(({ line }) => !line.isCredit).length;
  const confirmAction = useAction({
    execute: (_: void, decisions) => books.write(confirmBankMatches, ticked, decisions),
  });
  // Until the list is matched again, a credit that was just recorded still looks unmatched.
  const isStale = fraction !== null || confirmAction.isRunning;
  const changedPayment = isStale ? null : matches.find(({ line }) => line.id === changedLineId)?.payment;
  useKeepAwake(confirmAction.isRunning);
  useTapGuard(ticked.length > 0);

  function toggleLine(lineId: number): void {
    setIsUntickedByLine((previous) => ({ ...previous, [lineId]: !previous[lineId] }));
  }

  function openLine(match: LineMatch): void {
    if (!isStale) setOpenMatch(match);
  }

  /** A match that the owner took back can be proposed again, and must then not be ticked. */
  function finishLine({ line }: LineMatch): void {
    setIsUntickedByLine((previous) => ({ ...previous, [line.id]: true }));
    setChangedLineId(line.id);
    setOpenMatch(null);
  }

  if (!result) {
    const progress = <LabelledProgress label={t('bankMatching.matching')} fraction={fraction ?? 0} />;
    return <Screen title={t('bankMatching.title')} subtitle={subtitle} footer={progress} />;
  }

  const { statement } = result;
  const footer = (
    <>
      <FailureNotice failure={confirmAction.failure} />
      {changedPayment?.isAdded === 1 && (
        <AddedBanner key={changedPayment.id} payment={changedPayment} onUndo={() => setChangedLineId(null)} />
      )}
      {bounceCount > 0 && <InlineWarning message={t('bankMatching.bounceWarning', { count: bounceCount })} />}
      {ticked.length > 0 ? (
        <Button
          label={t('bankMatching.confirm', { count: ticked.length })}
          disabled={isStale}
          onPress={confirmAction.run}
        />
      ) : (
        <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
    </>
  );

  return (
    <Screen hasHero title={t('bankMatching.title')} subtitle={subtitle} scrolls={false} footer={footer}>
      <SectionList<Item>
        header={
          <StatementSummary statement={statement} {...summaryProps}>
            {sheetChooser}
          </StatementSummary>
        }
        sections={buildSections(t, [...matches, ...statement.errors])}
        getKey={(item) => ('line' in item ? item.line.id : `row ${item.row.rowNumber}`)}
        renderItem={(item) =>
          'line' in item ? (
            <LineRow match={item} isTicked={!isUntickedByLine[item.line.id]} onToggle={toggleLine} onOpen={openLine} />
          ) : (
            <ErrorRow {...describeRowError(t, item, statement.source)} />
          )
        }
        footer={<Button variant="link" label={t('bankMatching.changeColumns')} onPress={onChangeColumns} />}
      />
      {openMatch && (
        <LineSheet
          matching={result}
          match={openMatch}
          onSuccess={() => finishLine(openMatch)}
          onClose={() => setOpenMatch(null)}
        />
      )}
    </Screen>
  );
}
