import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { CHECK_NAMES, type CheckFailure } from '../../books/check/check-books';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useAppNavigation } from '../routes';
import { useCheckState } from './use-check-state';

function FailureBanner({ title }: { title: string }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <Banner tone="danger" title={title} message={t('check.failedMessage')}>
      <Button variant="outline" label={t('check.openBackup')} onPress={() => navigation.navigate('Backup')} />
    </Banner>
  );
}

function CheckResults({ failures }: { failures: CheckFailure[] }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const passedChecks = CHECK_NAMES.filter((name) => failures.every(({ check }) => check !== name));
  return (
    <>
      {failures.length === 0 ? (
        <Banner tone="success" title={t('check.passedTitle')} message={t('check.passedMessage')} />
      ) : (
        <FailureBanner title={t('check.failedCheckCount', { count: failures.length })} />
      )}
      <Section title={t('check.failedChecks')}>
        {failures.map(({ check, rowCount }) => (
          <ListRow
            key={check}
            icon={CircleAlert}
            iconTone="danger"
            title={t(`check.names.${check}`)}
            subtitle={t('check.problems', { count: rowCount })}
          />
        ))}
      </Section>
      <Section title={t('check.passedChecks')}>
        {passedChecks.map((check) => (
          <ListRow key={check} icon={CircleCheck} iconTone="success" title={t(`check.names.${check}`)} />
        ))}
      </Section>
      <Button variant="outline" label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
}

export function CheckBooksScreen(): ReactNode {
  const t = useTranslator();
  const state = useCheckState();
  return (
    <Screen title={t('check.title')}>
      {state.status === 'running' && (
        <Card>
          <Text variant="strong">{t('check.running')}</Text>
          <ProgressBar label={t('check.running')} fraction={state.fraction} />
        </Card>
      )}
      {state.status === 'finished' && <CheckResults failures={state.failures} />}
      {state.status === 'aborted' && <FailureBanner title={t('check.abortedTitle')} />}
    </Screen>
  );
}
