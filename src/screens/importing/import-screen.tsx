import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { IMPORT_TYPES } from '../../books/import-tables';
import { buildTemplateFile } from '../../importing/export-files';
import { Button, ButtonRow } from '../../ui/button';
import { Card, Column, SectionTitle } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useShare } from '../common/use-share';
import { FileStep, type PickedFile } from './file-step';
import { ImportWizard } from './import-wizard';
import { PastImports } from './past-imports';
import { describeStep } from './step-screen';

function TemplateButtons(): ReactNode {
  const t = useTranslator();
  const share = useShare();
  return (
    <Column>
      <SectionTitle>{t('importing.templates')}</SectionTitle>
      <ButtonRow>
        {IMPORT_TYPES.map((sheetType) => (
          <Button
            key={sheetType}
            variant="secondary"
            icon={Download}
            label={t(`sheetTypes.${sheetType}`)}
            accessibilityLabel={t(`importFiles.templateNames.${sheetType}`)}
            onPress={() => share.run(async (sharing) => sharing.shareFile(await buildTemplateFile(t, sheetType)))}
          />
        ))}
      </ButtonRow>
      <FailureNotice failure={share.failure} />
    </Column>
  );
}

export function ImportScreen(): ReactNode {
  const t = useTranslator();
  const [file, setFile] = useState<PickedFile | null>(null);
  if (file) return <ImportWizard file={file} onClose={() => setFile(null)} />;
  return (
    <FileStep title={t('importing.title')} subtitle={describeStep(t, 1)} onRead={setFile}>
      <Card>
        <Text variant="strong">{t('importing.introTitle')}</Text>
        <Text tone="muted">{t('importing.intro')}</Text>
      </Card>
      <TemplateButtons />
      <PastImports />
    </FileStep>
  );
}
