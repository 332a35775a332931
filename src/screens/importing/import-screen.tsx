import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { IMPORT_TYPES } from '../../books/import-tables';
import { buildTemplateFile } from '../../importing/export-files';
import { IMPORT_FILE_TEXT, SHEET_TYPE_LABELS } from '../../text/import-files';
import { IMPORT_TEXT } from '../../text/import-wizard';
import { Button, ButtonRow } from '../../ui/button';
import { Card, Column, SectionTitle } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useShare } from '../common/use-share';
import { FileStep, type PickedFile } from './file-step';
import { ImportWizard } from './import-wizard';
import { PastImports } from './past-imports';

function TemplateButtons(): ReactNode {
  const { share, failureBanner } = useShare();
  return (
    <Column>
      <SectionTitle>{IMPORT_TEXT.templates}</SectionTitle>
      <ButtonRow>
        {IMPORT_TYPES.map((sheetType) => (
          <Button
            key={sheetType}
            variant="outline"
            icon={Download}
            label={SHEET_TYPE_LABELS[sheetType]}
            accessibilityLabel={IMPORT_FILE_TEXT.getTemplateName(sheetType)}
            onPress={() => share(async (sharing) => sharing.shareFile(await buildTemplateFile(sheetType)))}
          />
        ))}
      </ButtonRow>
      {failureBanner}
    </Column>
  );
}

export function ImportScreen(): ReactNode {
  const [file, setFile] = useState<PickedFile | null>(null);
  if (file) return <ImportWizard file={file} onClose={() => setFile(null)} />;
  return (
    <FileStep title={IMPORT_TEXT.title} subtitle={IMPORT_TEXT.describeStep(1)} onRead={setFile}>
      <Card>
        <Text variant="strong">{IMPORT_TEXT.introTitle}</Text>
        <Text tone="muted">{IMPORT_TEXT.intro}</Text>
      </Card>
      <TemplateButtons />
      <PastImports />
    </FileStep>
  );
}
