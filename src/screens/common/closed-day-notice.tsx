import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IsoDate } from '../../domain/date';
import { formatDate } from '../../text/format-date';
import { LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { ReopenSheet } from './failure-notice';
import { useSheetState } from './use-draft';

/** Says that `date` is closed before anything is typed, and offers to reopen it. */
export function ClosedDayNotice({ date }: { date: IsoDate }): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const [isReopening, setIsReopening] = useSheetState('reopenFromNotice', false);
  return (
    <Row style={[styles.notice, { backgroundColor: colors.dangerSoft }]}>
      <Text role="alert" variant="barCaption" style={LAYOUT.fill}>
        {t('violations.dayClosed', { date: formatDate(t, date) })}
      </Text>
      <Touchable onPress={() => setIsReopening(true)} style={LAYOUT.shrink}>
        <Text variant="barAction" tone="primary">
          {t('feedback.reopenDay')}
        </Text>
      </Touchable>
      {isReopening && <ReopenSheet date={date} onClose={() => setIsReopening(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: RADIUS.control, paddingHorizontal: SPACING.md } });
