import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { getPricingData, type PricingData } from '../../books/sales/lots';
import { setWaitingRates } from '../../books/sales/waiting-commands';
import { RuleError, tryParse } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import { describeItem } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { BlankScreen } from '../../ui/blank-screen';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { applyKey } from '../../ui/keypad-input';
import { LAYOUT, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useTapGuard } from '../../ui/tap-guard';
import { Text } from '../../ui/text';
import { useRouteKey } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { ClosedDayNotice } from '../common/closed-day-notice';
import { FailureNotice } from '../common/failure-notice';
import { LeaveGuard } from '../common/leave-guard';
import { RowKeypad } from '../common/row-keypad';
import { useBusinessState, usePorts, useToday } from '../common/services';
import { useAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useDraft, useRestoredDraft, useSheetState } from '../common/use-draft';
import { useAppNavigation } from '../routes';
import { SavedEntryBanner } from '../saved-entry/saved-entry-banner';
import { useSavedEntryKey, useSetSavedEntry } from '../saved-entry/saved-entry-context';
import { LotRows, type RateFields } from './lot-rows';
import { listLots, planPricing, type RateTexts } from './rate-sheet';
import { WaitingBillSheet } from './waiting-bill-rows';

const KEYS = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', 'previous'],
  ['7', '8', '9', 'clear'],
  ['.', '0', '00', 'next'],
];

interface RatesState extends Pick<RateFields, 'texts' | 'error'> {
  /** Null, like the key of a line that no longer waits, stands for the first field. */
  activeKey: string | null;
  replacesText: boolean;
}

const EMPTY_STATE: RatesState = { texts: {}, activeKey: null, replacesText: true, error: null };

function findActiveKey(keys: string[], { activeKey }: RatesState): string {
  return keys.find((key) => key === activeKey) ?? keys[0] ?? '';
}

function typeText(state: RatesState, key: string, text: string): RatesState {
  return { texts: { ...state.texts, [key]: text }, activeKey: key, replacesText: false, error: null };
}

/** `keys` names every field in order, so "next" goes on from one fish's last row to the next fish. */
function pressKey(state: RatesState, keys: string[], key: string): RatesState {
  const activeKey = findActiveKey(keys, state);
  if (key !== 'next' && key !== 'previous') {
    return typeText(state, activeKey, applyKey(state.texts[activeKey] ?? '', key, state.replacesText));
  }
  const index = keys.indexOf(activeKey) + (key === 'next' ? 1 : -1);
  return { ...state, activeKey: keys[index] ?? activeKey, replacesText: true };
}

function RatesForm({ bills, history, isTodayClosed }: PricingData): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const today = useToday();
  const { business, currency } = useBusinessState();
  const { haptics } = usePorts();
  const setSavedEntry = useSetSavedEntry();
  const routeKey = useRouteKey();
  const savedKey = useSavedEntryKey();
  useTapGuard(savedKey);
  const restoredTexts = useRestoredDraft<RateTexts>();
  const [state, setState] = useState<RatesState>({ ...EMPTY_STATE, texts: restoredTexts ?? {} });
  const [openBillId, setOpenBillId] = useSheetState<number | null>('waitingBill', null);
  const { texts, error } = state;

  const lots = listLots(bills);
  const keys = lots.flatMap((lot) => [lot.key, ...lot.rows.map((row) => row.key)]);
  const activeKey = findActiveKey(keys, state);
  const activeLot = lots.find((lot) => lot.key === activeKey || lot.rows.some((row) => row.key === activeKey));
  const isDirty = keys.some((key) => (texts[key] ?? '') !== '');
  const draft = useDraft(texts, isDirty);
  const activateField = (key: string): void =>
    setState((current) => ({ ...current, activeKey: key, replacesText: true }));
  const changeText = (key: string, text: string): void => setState((current) => typeText(current, key, text));

  const action = useAction({
    async execute(_: void, decisions) {
      const { rates, changedBills } = planPricing(lots, texts, business);
      if (rates.length === 0) throw new RuleError({ code: 'required' }, activeKey);
      return { sales: await draft.write(setWaitingRates, rates, decisions), previousBills: changedBills };
    },
    onSuccess(savedWork) {
      setSavedEntry(savedWork, routeKey);
      setState(EMPTY_STATE);
    },
    showFieldError(key, message) {
      if (keys.includes(key)) setState({ texts, activeKey: key, replacesText: true, error: { key, message } });
      return keys.includes(key);
    },
  });

  function handleKeyPress(key: string): void {
    haptics.playFeedback('keyPress');
    setState((current) => pressKey(current, keys, key));
  }

  const totals = tryParse(() => planPricing(lots, texts, business))?.totals ?? [];
  const openBill = bills.find(({ id }) => id === openBillId);
  const controls = (
    <>
      <FailureNotice failure={action.failure} />
      <Row accessible>
        <Text variant="barCaption" tone="muted" style={LAYOUT.fill}>
          {t('waiting.completeCount', { count: totals.length })}
        </Text>
        <Text variant="figure">
          {formatMoney(
            sumBy(totals, (total) => total),
            currency,
          )}
        </Text>
      </Row>
      <RowKeypad layout={KEYS} onKeyPress={handleKeyPress} />
      <Button
        label={totals.length === 0 ? t('waiting.saveRates') : t('waiting.saveBills', { count: totals.length })}
        onPress={action.run}
      />
    </>
  );

  const footer = (
    <>
      <SavedEntryBanner isHidden={isDirty} />
      {activeLot ? controls : <Button label={t('common.done')} onPress={navigation.goBack} />}
    </>
  );

  return (
    <Screen
      title={t('waiting.setRates')}
      subtitle={activeLot && t('waiting.billCount', { count: bills.length })}
      footer={footer}
    >
      {isTodayClosed && !action.failure && bills.some((bill) => bill.isDayClosed) && <ClosedDayNotice date={today} />}
      <Row wraps role="radiogroup" aria-label={t('sale.fish')}>
        {lots.map((lot) => (
          <Chip
            isCompact
            key={lot.key}
            label={joinDetails(describeItem(t, lot.item, business.units[0]), String(lot.rows.length))}
            isSelected={lot === activeLot}
            onPress={() => activateField(lot.key)}
          />
        ))}
      </Row>
      {activeLot ? (
        <LotRows
          lot={activeLot}
          history={history}
          texts={texts}
          activeKey={activeKey}
          error={error}
          onActivate={activateField}
          onChangeText={changeText}
          onOpenBill={setOpenBillId}
        />
      ) : (
        <EmptyState icon={CircleCheck} title={t('waiting.empty')} message={t('waiting.emptyHint')} />
      )}
      {openBill && <WaitingBillSheet bill={openBill} onClose={() => setOpenBillId(null)} />}
      <LeaveGuard isDirty={isDirty} isSaved={() => false} />
    </Screen>
  );
}

export function SetRatesScreen(): ReactNode {
  const data = useBooksQuery(getPricingData);
  return data ? <RatesForm {...data} /> : <BlankScreen />;
}
