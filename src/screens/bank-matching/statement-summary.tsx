import type { ReactNode } from 'react';
import type { Statement } from '../../importing/bank/read-statement';
import { describeRows } from '../../importing/wording/problems';
import { formatMoney } from '../../text/format-money';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Hero, HeroFigure } from '../../ui/hero';
import { RowGroup } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { renderOptionRows } from '../importing/option-rows';
import type { OptionsState } from '../importing/use-reading';

interface StatementSummaryProps extends OptionsState {
  statement: Statement;
  onSwapSides: () => void;
  /** Shown under the total. */
  children?: ReactNode;
}

export function StatementSummary({
  statement,
  onSwapSides,
  children,
  ...optionsState
}: StatementSummaryProps): ReactNode {
  const t = useTranslator();
  const { source, lines, sidesDecidedBy, unbalancedRows } = statement;
  const credits = lines.filter((line) => line.isCredit);
  const total = formatMoney(statement.amount, source.currency);
  return (
    <>
      <Hero>
        <HeroFigure label={t('bankMatching.credits', { count: credits.length })} value={total} />
        {credits.length === 0 && <Caption>{t('bankMatching.noCreditsHint')}</Caption>}
      </Hero>
      {children}
      {sidesDecidedBy !== null && (
        <Banner tone="warning" message={t(`bankMatching.sides.${sidesDecidedBy}`)}>
          <Button variant="link" label={t('bankMatching.swapSides')} onPress={onSwapSides} />
        </Banner>
      )}
      {unbalancedRows.length > 0 && (
        <Banner tone="warning" title={describeRows(t, unbalancedRows)} message={t('bankMatching.unbalanced')} />
      )}
      <RowGroup>{renderOptionRows(t, source, optionsState)}</RowGroup>
    </>
  );
}
