import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import {
  buyLicence,
  findInstalledLicence,
  importLicence,
  type InstalledLicence,
  type InstallResult,
  restorePurchase,
} from '../../licence/licensing';
import { FEEDBACK_TEXT } from '../../text/common';
import { formatDate } from '../../text/format-date';
import { INSTALL_RESULT_MESSAGES, LICENCE_TEXT } from '../../text/licence';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Card, Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { useBooks, usePorts } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useShare } from '../common/use-share';

function StatusCard({ licence }: { licence: InstalledLicence | null }): ReactNode {
  return (
    <Card accessible gap="xs">
      <Caption>{LICENCE_TEXT.status}</Caption>
      <Text variant="display" tone={licence ? 'success' : 'text'}>
        {licence ? LICENCE_TEXT.licensed : LICENCE_TEXT.free}
      </Text>
      <Text>{licence ? licence.licensee : LICENCE_TEXT.freeMessage}</Text>
      {licence && <Caption>{LICENCE_TEXT.describeIssueDate(formatDate(licence.issuedOn))}</Caption>}
    </Card>
  );
}

type InstallLicence = () => Promise<InstallResult>;

export function LicenceScreen(): ReactNode {
  const books = useBooks();
  const ports = usePorts();
  const { licenceProvider: provider, licencePublicKey } = ports.security;
  const licence = useBooksQuery((context) => findInstalledLicence(context, ports));
  const { share, failureBanner } = useShare();
  // Not `useCommand`, which would report a cancel or a refused file as a success.
  const installation = useMutation({
    mutationFn: (installLicence: InstallLicence) => installLicence(),
    onError: (error) => console.error(error),
    onSettled(result) {
      if (result !== 'cancelled') ports.haptics.playFeedback(result === 'installed' ? 'success' : 'error');
    },
  });
  const { data: result, isPending, isError } = installation;

  function requestInstall(installLicence: InstallLicence): void {
    if (!isPending) installation.mutate(installLicence);
  }

  function exportFile(bytes: Uint8Array): void {
    share((sharing) =>
      sharing.shareFile({ fileName: LICENCE_TEXT.fileName, mimeType: 'application/octet-stream', bytes }),
    );
  }

  if (licence === undefined) return <Screen title={LICENCE_TEXT.title} />;

  const footer = (
    <>
      {result !== undefined && result !== 'cancelled' && (
        <Banner tone={result === 'installed' ? 'success' : 'danger'} message={INSTALL_RESULT_MESSAGES[result]} />
      )}
      {isError && <Banner tone="danger" message={FEEDBACK_TEXT.notSaved} />}
      {failureBanner}
      {provider && !licence && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={LICENCE_TEXT.restore}
            disabled={isPending}
            onPress={() => requestInstall(() => restorePurchase(books, ports, provider))}
          />
          <Button
            label={LICENCE_TEXT.buy}
            disabled={isPending}
            onPress={() => requestInstall(() => buyLicence(books, ports, provider))}
          />
        </ButtonRow>
      )}
    </>
  );

  return (
    <Screen title={LICENCE_TEXT.title} footer={footer}>
      <StatusCard licence={licence} />
      <Section title={LICENCE_TEXT.moveTitle}>
        {licence && (
          <ListRow
            icon={Share2}
            title={LICENCE_TEXT.export}
            subtitle={LICENCE_TEXT.exportHint}
            onPress={() => exportFile(licence.file)}
          />
        )}
        {licencePublicKey !== null && (
          <ListRow
            icon={FileDown}
            title={LICENCE_TEXT.import}
            subtitle={LICENCE_TEXT.importHint}
            onPress={() => requestInstall(() => importLicence(books, ports))}
          />
        )}
      </Section>
    </Screen>
  );
}
