import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Money } from '../../domain/money';
import { buildUpiUri } from '../../domain/upi';
import { formatMoney } from '../../text/format-money';
import { Card, Row } from '../../ui/layout';
import { QrCode } from '../../ui/qr-code';
import { Caption, Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useBusiness, useCurrency } from './services';

/** Renders nothing unless the business can take UPI payments. */
export function UpiCard({ amount }: { amount: Money }): ReactNode {
  const t = useTranslator();
  const business = useBusiness();
  const currency = useCurrency();
  const uri = buildUpiUri(business, amount);
  if (uri === null) return null;
  return (
    <Card>
      <Row wraps gap="md">
        <QrCode content={uri} label={t('upi.qrCode')} width={156} />
        <View style={styles.caption}>
          <Text variant="strong">{t('upi.scanToPay')}</Text>
          {amount > 0 && <Text>{formatMoney(amount, currency)}</Text>}
          <Caption>{business.upiId}</Caption>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flexGrow: 1, flexShrink: 1, flexBasis: 110 } });
