import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { undoEntries } from '../../books/corrections/void-entry';
import { getDocumentTitle } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { encodeReason } from '../../text/presets';
import { Banner } from '../../ui/banner';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useCurrency } from '../common/services';
import { useAction } from '../common/use-action';
import { type SavedEntry, useSavedEntry, useSetSavedEntry } from './saved-entry-context';
import { useSendSlip } from './use-send-slip';

function BannerAction({
  icon: Icon,
  label,
  onPress,
}: {
  icon: typeof Send;
  label: string;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon size={18} color={colors.primary} />
      <Text variant="barCaption" tone="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Compact enough for a screen's footer. */
function Confirmation({ entries: [entry, paidNow], customerName, balance }: SavedEntry): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const currency = useCurrency();
  const colors = useColors();
  const slip = useSendSlip();
  const [isUndone, setIsUndone] = useState(false);
  const entryIds = paidNow ? [entry.id, paidNow.id] : [entry.id];
  const undo = useAction({
    isSingleUse: true,
    execute: (_: void, decisions) =>
      books.write(undoEntries, entryIds, { reason: encodeReason('undoneAfterSaving'), decisions }),
    onSuccess: () => setIsUndone(true),
  });

  const title = getDocumentTitle(t, entry);
  if (isUndone)
    return <Banner tone="muted" title={t('savedEntry.undoneTitle', { title })} message={t('savedEntry.undone')} />;

  const formatAmount = (amount: number): string => formatMoney(Math.abs(amount), currency);

  return (
    <Column>
      <Row gap="xs" style={[styles.banner, { backgroundColor: colors.successSoft }]}>
        <View accessible role="status" aria-live="polite" style={styles.message}>
          <Text variant="barAction" tone="success">
            {t('savedEntry.saved', { title, amount: formatAmount(entry.amount) })}
          </Text>
          <Text variant="barCaption">
            {joinDetails(
              paidNow && t('savedEntry.paid', { amount: formatAmount(paidNow.amount) }),
              t(balance < 0 ? 'savedEntry.advance' : 'savedEntry.owing', {
                name: customerName,
                amount: formatAmount(balance),
              }),
            )}
          </Text>
        </View>
        <BannerAction icon={Send} label={t('savedEntry.sendSlip')} onPress={() => slip.run(entry.id)} />
        <BannerAction icon={Undo2} label={t('savedEntry.undo')} onPress={undo.run} />
      </Row>
      <FailureNotice failure={slip.failure} />
      <FailureNotice failure={undo.failure} />
    </Column>
  );
}

/** Confirms the entry just saved, with Send slip and Undo, until the owner leaves the screen. */
export function SavedEntryBanner(): ReactNode {
  const savedEntry = useSavedEntry();
  const setSavedEntry = useSetSavedEntry();
  const isFocused = useIsFocused();
  useFocusEffect(useCallback(() => () => setSavedEntry(null), [setSavedEntry]));
  return savedEntry && isFocused && <Confirmation {...savedEntry} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.control, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  message: { flex: 1, paddingVertical: 6 },
  action: { alignItems: 'center', maxWidth: 84, padding: SPACING.xs },
});
