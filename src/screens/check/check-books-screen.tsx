import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { CHECK_NAMES, type CheckFailure } from '../../books/check/check-books';
import { CHECK_LABELS, CHECK_TEXT } from '../../text/check';
import { COMMON_TEXT } from '../../text/common';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAppNavigation } from '../navigation';
import { useCheckState } from './use-check-state';

function FailureBanner({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Banner tone="danger" title={title} message={CHECK_TEXT.failedMessage}>
      <Button variant="outline" label={CHECK_TEXT.openBackup} onPress={() => navigation.navigate('Backup')} />
    </Banner>
  );
}

function CheckResults({ failures }: { failures: CheckFailure[] }): ReactNode {
  const navigation = useAppNavigation();
  const passedChecks = CHECK_NAMES.filter((name) => failures.every(({ check }) => check !== name));
  return (
    <>
      {failures.length === 0 ? (
        <Banner tone="success" title={CHECK_TEXT.passedTitle} message={CHECK_TEXT.passedMessage} />
      ) : (
        <FailureBanner title={CHECK_TEXT.describeFailedChecks(failures.length)} />
      )}
      <Section title={CHECK_TEXT.failedChecks}>
        {failures.map(({ check, rowCount }) => (
          <ListRow
            key={check}
            icon={CircleAlert}
            iconTone="danger"
            title={CHECK_LABELS[check]}
            subtitle={CHECK_TEXT.describeProblems(rowCount)}
          />
        ))}
      </Section>
      <Section title={CHECK_TEXT.passedChecks}>
        {passedChecks.map((check) => (
          <ListRow key={check} icon={CircleCheck} iconTone="success" title={CHECK_LABELS[check]} />
        ))}
      </Section>
      <Button variant="outline" label={COMMON_TEXT.done} onPress={navigation.goBack} />
    </>
  );
}

export function CheckBooksScreen(): ReactNode {
  const state = useCheckState();
  return (
    <Screen title={CHECK_TEXT.title}>
      {state.status === 'running' && (
        <Card>
          <Text variant="strong">{CHECK_TEXT.running}</Text>
          <ProgressBar label={CHECK_TEXT.running} fraction={state.fraction} />
        </Card>
      )}
      {state.status === 'finished' && <CheckResults failures={state.failures} />}
      {state.status === 'aborted' && <FailureBanner title={CHECK_TEXT.abortedTitle} />}
    </Screen>
  );
}
