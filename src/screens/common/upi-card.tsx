import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Money } from '../../domain/money';
import { buildUpiUri } from '../../domain/upi';
import { formatMoney } from '../../text/format-money';
import { Card, Row } from '../../ui/layout';
import { QrCode } from '../../ui/qr-code';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useBusiness, useCurrency } from './services';

/** Renders nothing unless the business can take UPI payments. Without `amount`, the payer chooses one. */
export function UpiCard({ amount = 0 }: { amount?: Money }): ReactNode {
  const t = useTranslator();
  const business = useBusiness();
  const currency = useCurrency();
  const uri = buildUpiUri(business, amount);
  if (uri === null) return null;
  return (
    <Card>
      <Row wraps gap="md">
        <QrCode content={uri} label={t('upi.qrCode')} width={148} />
        <View style={styles.details}>
          <Text variant="barAction">{t('upi.scanToPay')}</Text>
          {amount > 0 && <Text variant="figure">{formatMoney(amount, currency)}</Text>}
          <Text variant="barCaption" tone="muted">
            {business.upiId}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

// With less width, a Tamil or Malayalam word breaks, so the text moves under the QR code.
const styles = StyleSheet.create({ details: { flexGrow: 1, flexBasis: 120 } });
