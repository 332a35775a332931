import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QueueItem, QueueMessage, QueueView } from '../../books/messages/message-queue';
import { buildMessage } from '../../reports/messages/build-message';
import { formatInlineDateTime } from '../../text/format-date';
import { formatBalance } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { LANGUAGE_NAMES } from '../../text/languages';
import { BarLink } from '../../ui/bar-buttons';
import { Card, RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { NumberTile } from '../../ui/number-tile';
import { ScrollIntoView } from '../../ui/scroll-area';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCustomerLanguage, useCustomerTranslator } from '../common/languages';
import { useBusiness, useCurrency, useToday } from '../common/services';

const MAX_LISTED_ITEMS = 5;

function useRecipientDescription(): (item: QueueItem) => string {
  const t = useTranslator();
  const getLanguage = useCustomerLanguage();
  return (item) =>
    item.phone === null
      ? t('sending.noPhone')
      : joinDetails(t(`sending.channels.${item.channel ?? 'whatsapp'}`), LANGUAGE_NAMES[getLanguage(item)]);
}

/** The recipient, and the message as they will read it. */
export function MessagePreview({
  message,
  onChangeSettings,
}: {
  message: QueueMessage;
  onChangeSettings: () => void;
}): ReactNode {
  const t = useTranslator();
  const business = useBusiness();
  const today = useToday();
  const colors = useColors();
  const describeRecipient = useRecipientDescription();
  const getCustomerTranslator = useCustomerTranslator();
  const { item, content } = message;
  const openedAt = item.openedAt ?? message.lastOpenedAt;
  const history =
    openedAt !== null &&
    t(item.openedAt === null ? 'sending.lastOpened' : 'sending.opened', {
      time: formatInlineDateTime(t, openedAt, today),
    });
  return (
    <>
      <ScrollIntoView trigger={item.key}>
        <RowGroup>
          <ListRow
            leading={<NumberTile number={item.customerNumber} />}
            title={item.name}
            subtitle={joinDetails(describeRecipient(item), history)}
            subtitleTone={item.phone === null ? 'warning' : 'muted'}
            actions={<BarLink label={t('common.change')} onPress={onChangeSettings} />}
          />
        </RowGroup>
      </ScrollIntoView>
      <Card style={[styles.bubble, { backgroundColor: colors.successSoft }]}>
        <Text>{buildMessage(getCustomerTranslator(item), content, business)}</Text>
      </Card>
    </>
  );
}

/** The next few items, and the last few that were opened or skipped. A tap goes to one. */
export function QueueRows({
  view: { items, message },
  onSelect,
}: {
  view: QueueView;
  onSelect: (key: string) => void;
}): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const describeRecipient = useRecipientDescription();
  const others = items.filter(({ key }) => key !== message?.item.key);

  function describeStatus(item: QueueItem): string {
    if (item.openedAt !== null) return t('sending.opened', { time: formatInlineDateTime(t, item.openedAt, today) });
    return item.status === 'skipped' ? t('sending.skipped') : describeRecipient(item);
  }

  function renderItem(item: QueueItem): ReactNode {
    return (
      <ListRow
        key={item.key}
        leading={<NumberTile number={item.customerNumber} />}
        title={item.name}
        subtitle={describeStatus(item)}
        subtitleTone={item.status === 'pending' && item.phone === null ? 'warning' : 'muted'}
        value={item.amount === null ? t('sale.rateToFollow') : formatBalance(t, item.amount, currency)}
        onPress={() => onSelect(item.key)}
      />
    );
  }

  const nextItems = others.filter(({ status }) => status === 'pending').slice(0, MAX_LISTED_ITEMS);
  const earlierItems = others.filter(({ status }) => status !== 'pending').slice(-MAX_LISTED_ITEMS);
  return (
    <>
      <Section title={t('sending.next')}>{nextItems.map(renderItem)}</Section>
      <Section title={t('sending.earlier')}>{earlierItems.map(renderItem).reverse()}</Section>
    </>
  );
}

const styles = StyleSheet.create({ bubble: { marginLeft: SPACING.xl, borderBottomRightRadius: SPACING.xs } });
