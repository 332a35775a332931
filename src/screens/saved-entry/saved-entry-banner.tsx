import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { encodeReason } from '../../text/presets';
import { Column, LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useAction, useDismissOnChange } from '../common/use-action';
import { useSendMessage } from '../sending/use-send-message';
import { describeSavedWork } from './confirmation-content';
import { type SavedWork, useSavedEntry, useSavedEntryExpiry, useSavedEntryKey } from './saved-entry-context';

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
function Confirmation({ saved, isHidden }: { saved: SavedWork; isHidden: boolean }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const colors = useColors();
  const { slipSubject, undoCommand, ...text } = describeSavedWork(t, saved, useCurrency(), useToday());
  const slip = useSendMessage();
  const savedKey = useSavedEntryKey();
  const [undoneWork, setUndoneWork] = useState<SavedWork | null>(null);
  const undo = useAction({
    isSingleUse: true,
    resetKey: savedKey,
    execute: (_: void, decisions) => books.write(undoCommand, { reason: encodeReason('undoneAfterSaving'), decisions }),
    reportsRunning: false,
    onSuccess: () => setUndoneWork(saved),
  });
  useDismissOnChange(slip, savedKey);
  const sendSlip = useLatestCallback(() => slipSubject && slip.run(slipSubject));
  const undoWork = useLatestCallback(undo.run);
  const isUndone = saved === undoneWork;
  const hasSlip = slipSubject !== null;

  return (
    <Column style={isHidden && LAYOUT.hidden}>
      <Row
        wraps
        gap="xs"
        style={[styles.banner, { backgroundColor: isUndone ? colors.mutedSoft : colors.successSoft }]}
      >
        <View accessible role="status" aria-live="polite" style={styles.message}>
          <Text variant="barAction" tone={isUndone ? 'text' : 'success'}>
            {isUndone ? text.undoneTitle : text.title}
          </Text>
          <Text variant="barCaption">{isUndone ? text.undoneDetails : text.details}</Text>
        </View>
        <Row gap="xs" style={isUndone && LAYOUT.hidden}>
          {hasSlip && <BannerAction icon={Send} label={t('savedEntry.sendSlip')} onPress={sendSlip} />}
          <BannerAction icon={Undo2} label={t('savedEntry.undo')} onPress={undoWork} />
        </Row>
      </Row>
      <FailureNotice failure={isUndone ? null : slip.failure} />
      <FailureNotice failure={undo.failure} />
    </Column>
  );
}

/**
 * Confirms what was just saved, with Send slip and Undo, until the owner leaves the screen. Its views then stay mounted
 * for the next save. `isHidden` makes room for something else without losing Undo.
 */
export function SavedEntryBanner({ isHidden = false }: { isHidden?: boolean }): ReactNode {
  const saved = useSavedEntry();
  useSavedEntryExpiry();
  const [lastSaved, setLastSaved] = useState(saved);
  if (saved && saved !== lastSaved) setLastSaved(saved);
  return lastSaved && <Confirmation saved={lastSaved} isHidden={isHidden || !saved} />;
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    rowGap: 0,
    borderRadius: RADIUS.control,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  // The actions move under the message where their labels are long.
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: 6 },
  action: { alignItems: 'center', padding: SPACING.xs },
});
