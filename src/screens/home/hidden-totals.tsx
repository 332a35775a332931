import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import type { Money } from '../../domain/money';
import { formatMoney, getCurrencyPrefix } from '../../text/format-money';
import { IconButton } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

const MASK = '••••';

/** Returns `formatMoney` for the business's currency or, while `isHidden`, a function that masks every amount. */
export function useTotalFormat(isHidden: boolean): (amount: Money) => string {
  const currency = useCurrency();
  return (amount) => (isHidden ? getCurrencyPrefix(currency) + MASK : formatMoney(amount, currency));
}

export function HideTotalsButton({
  isHidden,
  onChange,
}: {
  isHidden: boolean;
  onChange: (isHidden: boolean) => void;
}): ReactNode {
  const t = useTranslator();
  return (
    <IconButton
      icon={isHidden ? Eye : EyeOff}
      label={t(isHidden ? 'home.showTotals' : 'home.hideTotals')}
      onPress={() => onChange(!isHidden)}
    />
  );
}
