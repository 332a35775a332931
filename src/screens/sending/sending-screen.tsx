import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useEffect, useState } from 'react';
import {
  getQueueView,
  type QueueItem,
  type QueueRequest,
  type QueueView,
  restoreSkippedItems,
  skipQueueItem,
} from '../../books/messages/message-queue';
import type { Customer } from '../../books/tables';
import { getStatementMonth, QUEUE_KINDS, type QueueKind } from '../../domain/messages';
import { buildStatement } from '../../reports/documents/statement';
import { formatMonth, formatRelativeDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { BlankScreen } from '../../ui/blank-screen';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { useTapGuard } from '../../ui/tap-guard';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, usePorts, useToday } from '../common/services';
import { useAction, useDismissOnChange } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useSheetState, useDraft, useRestoredDraft } from '../common/use-draft';
import { useExport } from '../reports/use-export';
import { type RouteProps, useAppNavigation } from '../routes';
import { MessageSettingsSheet } from './message-settings-sheet';
import { MessagePreview, QueueRows } from './queue-rows';
import { useSendMessage } from './use-send-message';

function QueueEnd({ view: { kind, date, items } }: { view: QueueView }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const action = useAction({ execute: () => books.write(restoreSkippedItems, { kind, date }) });
  const skippedCount = items.filter(({ status }) => status === 'skipped').length;
  if (items.length === 0) return <EmptyState icon={CircleCheck} title={t(`sending.empty.${kind}`)} />;
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        title={t('sending.finished', { count: items.length - skippedCount })}
        message={t('sending.finishedHint')}
        action={
          skippedCount === 0
            ? undefined
            : { label: t('sending.reviewSkipped', { count: skippedCount }), onPress: action.run }
        }
      />
      <FailureNotice failure={action.failure} />
    </>
  );
}

interface Selection {
  key: string;
  /** Whether its message was handed to another app, so that the owner's return moves the queue on. */
  isSending: boolean;
}

interface QueueProps {
  view: QueueView;
  onKindChange: (kind: QueueKind) => void;
  /** Null goes to the first pending item. */
  onSelect: (selection: Selection | null) => void;
}

function Queue({ view, onKindChange, onSelect }: QueueProps): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const books = useBooks();
  const today = useToday();
  const [editedCustomer, setEditedCustomer] = useSheetState<Customer | null>('messageSettings', null);
  const { kind, date, items, message } = view;
  const { exportPdf, exportBanner } = useExport(message?.content.customer);
  const sending = useSendMessage();
  const skipping = useAction({
    execute: (key: string) => books.write(skipQueueItem, { kind, date }, key),
    onSuccess: () => onSelect(null),
  });
  useTapGuard(`${message?.item.key} ${message?.item.status}`);
  useDismissOnChange(sending, message?.item.key);

  function sendItem({ key, subject }: QueueItem): void {
    // The item stays until the owner is back, so that a further tap cannot open the next customer's message.
    onSelect({ key, isSending: true });
    sending.run(subject);
  }

  function openSettings(): void {
    setEditedCustomer(message?.content.customer ?? null);
  }

  function renderButtons(item: QueueItem): ReactNode {
    if (item.status === 'opened') {
      return (
        <ButtonRow>
          <Button variant="secondary" label={t('sending.openAgain')} onPress={() => sendItem(item)} />
          <Button label={t('sending.next')} onPress={() => onSelect(null)} />
        </ButtonRow>
      );
    }
    return (
      <ButtonRow>
        <Button variant="secondary" label={t('sending.skip')} onPress={() => skipping.run(item.key)} />
        {item.phone === null ? (
          <Button label={t('sending.addPhone')} onPress={openSettings} />
        ) : (
          <Button label={t(`sending.open.${item.channel ?? 'whatsapp'}`)} onPress={() => sendItem(item)} />
        )}
      </ButtonRow>
    );
  }

  const handledCount = items.filter(({ status }) => status !== 'pending').length;
  const position = t('sending.position', {
    position: String(handledCount + (message?.item.status === 'pending' ? 1 : 0)),
    total: String(items.length),
  });
  const period = kind === 'statement' ? formatMonth(t, getStatementMonth(date).to) : formatRelativeDate(t, date, today);
  const subject = message?.item.subject;
  const footer = (
    <>
      <FailureNotice failure={sending.failure ?? skipping.failure} />
      {exportBanner}
      {message ? renderButtons(message.item) : <Button label={t('common.done')} onPress={navigation.goBack} />}
    </>
  );
  return (
    <Screen
      title={t(`sending.titles.${kind}`)}
      subtitle={joinDetails(message && position, period)}
      actions={
        subject?.kind === 'statement' && (
          <IconButton
            icon={FileText}
            tone="primary"
            label={t('exporting.pdf')}
            onPress={() => exportPdf(buildStatement, subject.customerId, subject.range)}
          />
        )
      }
      footer={footer}
    >
      <ChipGroup
        scrolls
        label={t('sending.queue')}
        options={QUEUE_KINDS}
        value={kind}
        getLabel={(option) => t(`sending.queues.${option}`)}
        onChange={onKindChange}
      />
      {message && <ProgressBar label={position} fraction={handledCount / items.length} />}
      {message ? <MessagePreview message={message} onChangeSettings={openSettings} /> : <QueueEnd view={view} />}
      <QueueRows view={view} onSelect={(key) => onSelect({ key, isSending: false })} />
      {editedCustomer && <MessageSettingsSheet customer={editedCustomer} onClose={() => setEditedCustomer(null)} />}
    </Screen>
  );
}

export function SendingScreen({ route }: RouteProps<'Sending'>): ReactNode {
  const today = useToday();
  const { lifecycle } = usePorts();
  const buildRequest = (kind: QueueKind): QueueRequest => ({
    kind,
    date: kind === 'slip' ? (route.params.date ?? today) : today,
  });
  // The date is state, so that midnight neither empties the queue nor starts it again.
  const [request, setRequest] = useState(useRestoredDraft<QueueRequest>() ?? buildRequest(route.params.kind));
  const [selection, setSelection] = useState<Selection | null>(null);
  const view = useBooksQuery(getQueueView, request, selection?.key ?? null);
  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state === 'active') setSelection((current) => (current?.isSending ? null : current));
      }),
    [lifecycle],
  );
  // Reopens an unfinished queue if the phone ends the process while the other app is in front.
  useDraft(request, view?.message !== null);

  function changeKind(kind: QueueKind): void {
    if (kind !== request.kind) setRequest(buildRequest(kind));
    setSelection(null);
  }

  return view ? <Queue view={view} onKindChange={changeKind} onSelect={setSelection} /> : <BlankScreen />;
}
