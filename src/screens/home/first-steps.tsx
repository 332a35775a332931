import type { ReactNode } from 'react';
import { BACKUP_STATE } from '../../backup/backup-state';
import type { ReadContext } from '../../books/context';
import { getSetupProgress } from '../../books/home/setup-progress';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { NumberTile } from '../../ui/number-tile';
import { useTranslator } from '../../ui/use-translator';
import { useAppNavigation } from '../routes';

const STEP_NAMES = ['customers', 'bill', 'backup'] as const;
type StepName = (typeof STEP_NAMES)[number];

/** Whether each step is done. */
type FirstStepStates = Record<StepName, boolean>;

/** Returns null once every step is done, and from the day after the first bill. */
export async function getFirstSteps(context: ReadContext): Promise<FirstStepStates | null> {
  const { hasCustomer, hasSale, hasEarlierSale } = await getSetupProgress(context);
  if (hasEarlierSale === 1) return null;
  const { account, fileCreatedAt } = await BACKUP_STATE.getValue(context);
  const states = {
    customers: hasCustomer === 1,
    bill: hasSale === 1,
    backup: account !== null || fileCreatedAt !== null,
  };
  return STEP_NAMES.every((name) => states[name]) ? null : states;
}

export function FirstSteps({ states }: { states: FirstStepStates }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const actions: Record<StepName, () => void> = {
    customers: () => navigation.navigate('Notebook'),
    bill: () => navigation.navigate('CustomerPicker', { target: 'NewSale' }),
    backup: () => navigation.navigate('Backup'),
  };
  return (
    <Section title={t('firstSteps.title')}>
      {STEP_NAMES.map((name, index) => (
        <ListRow
          key={name}
          leading={<NumberTile number={index + 1} checkLabel={states[name] ? t('common.done') : undefined} />}
          title={t(`firstSteps.${name}.title`)}
          subtitle={states[name] ? null : t(`firstSteps.${name}.subtitle`)}
          onPress={actions[name]}
        />
      ))}
    </Section>
  );
}
