import { type ReactNode, useCallback, useState } from 'react';
import { confirmBankMatches } from '../../books/imports/bank-matches';
import {
  type CreditMatch,
  listProposedMatches,
  matchCredits,
  type UnmatchedCredit,
} from '../../importing/bank/match-credits';
import { readStatement } from '../../importing/bank/read-statement';
import type { Layout } from '../../importing/table/layout';
import type { RowError } from '../../importing/table/row-error';
import { describeRowError } from '../../importing/wording/problems';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SectionList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAction } from '../common/use-action';
import { ErrorRow } from '../importing/error-row';
import { LabelledProgress } from '../importing/step-screen';
import { useJob } from '../importing/use-job';
import { useReading } from '../importing/use-reading';
import { useAppNavigation } from '../routes';
import { CreditRow, StatementSummary } from './credit-rows';
import { type CreditResolution, UnmatchedCreditSheet } from './unmatched-credit-sheet';

interface MatchesStepProps {
  subtitle: string;
  layout: Layout<'bank'>;
  onChangeColumns: () => void;
}

export function MatchesStep({ subtitle, layout, onChangeColumns }: MatchesStepProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const navigation = useAppNavigation();
  const [isRejectedByRow, setIsRejectedByRow] = useState<Record<number, boolean>>({});
  const [openMatch, setOpenMatch] = useState<UnmatchedCredit | null>(null);
  const [successMessage, setSuccessMessage] = useState<string | null>(null);
  const { result: statement, fraction: readFraction, ...optionsState } = useReading(readStatement, layout);
  const matchJob = useCallback(
    async () => statement && books.read(matchCredits, statement.records),
    [books, statement],
  );
  const { result: matches, fraction: matchFraction } = useJob(matchJob, books.subscribe);

  const ticked = listProposedMatches(matches ?? []).filter(({ credit }) => !isRejectedByRow[credit.rowNumber]);
  const confirmAction = useAction({ execute: () => books.write(confirmBankMatches, ticked) });
  const resolveAction = useAction({
    execute: (resolution: CreditResolution) => books.write(resolution),
    onSuccess: setSuccessMessage,
  });
  // Until the list is matched again, a credit that was just recorded still looks unmatched.
  const isStale = (readFraction ?? matchFraction) !== null || confirmAction.isRunning || resolveAction.isRunning;

  function selectMatch(match: CreditMatch): void {
    const { rowNumber } = match.credit;
    if (match.status === 'proposed')
      setIsRejectedByRow({ ...isRejectedByRow, [rowNumber]: !isRejectedByRow[rowNumber] });
    if (match.status === 'unmatched' && !isStale) setOpenMatch(match);
    setSuccessMessage(null);
  }

  const footer = (
    <>
      <FailureNotice failure={confirmAction.failure ?? resolveAction.failure} />
      {successMessage !== null && <Banner tone="success" message={successMessage} />}
      {!matches && <LabelledProgress label={t('bankMatching.matching')} fraction={readFraction ?? 1} />}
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
    <Screen title={t('bankMatching.title')} subtitle={subtitle} scrolls={false} footer={footer}>
      {statement && matches && (
        <SectionList<CreditMatch | RowError>
          header={<StatementSummary statement={statement} {...optionsState} />}
          sections={[
            ...(['proposed', 'unmatched', 'recorded'] as const).map((status) => ({
              title: t(`bankMatching.sections.${status}`),
              items: matches.filter((match) => match.status === status),
            })),
            { title: t('bankMatching.sections.errors'), items: statement.errors },
          ]}
          getKey={(item) => ('credit' in item ? item.credit : item.row).rowNumber}
          renderItem={(item) =>
            'credit' in item ? (
              <CreditRow
                match={item}
                isTicked={!isRejectedByRow[item.credit.rowNumber]}
                onPress={() => selectMatch(item)}
              />
            ) : (
              <ErrorRow {...describeRowError(t, item, statement.source)} />
            )
          }
          footer={<Button variant="outline" label={t('bankMatching.changeColumns')} onPress={onChangeColumns} />}
        />
      )}
      {openMatch && (
        <UnmatchedCreditSheet match={openMatch} onResolve={resolveAction.run} onClose={() => setOpenMatch(null)} />
      )}
    </Screen>
  );
}
