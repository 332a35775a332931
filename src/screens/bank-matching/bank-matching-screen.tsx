import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';
import { chooseLayout } from '../../importing/columns/choose-layout';
import { saveAuditedMapping } from '../../importing/columns/saved-mappings';
import { listMissingFields } from '../../importing/columns/suggest-layout';
import { STATEMENT_LIMITS } from '../../importing/file/limits';
import type { Sheet } from '../../importing/sheet';
import { BlankScreen } from '../../ui/blank-screen';
import { TitledChipGroup } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { useTranslator } from '../../ui/use-translator';
import { useBooks } from '../common/services';
import { ColumnsStep } from '../importing/columns-step';
import { FileStep, type PickedFile } from '../importing/file-step';
import { type LayoutState, useLayout } from '../importing/use-layout';
import { MatchesStep } from './matches-step';

interface StatementProps {
  file: PickedFile;
  onClose: () => void;
}

interface SheetProps extends StatementProps {
  sheetChooser: ReactNode;
}

/** The columns are shown only if some are missing, or on request. */
function SheetSteps({ file, sheetChooser, onClose, ...layoutState }: SheetProps & LayoutState<'bank'>): ReactNode {
  const { layout } = layoutState;
  const books = useBooks();
  const [isMapping, setIsMapping] = useState(listMissingFields(layout).length > 0);

  function finishMapping(): void {
    // The statement can be matched even if its mapping could not be saved for next time.
    books.write(saveAuditedMapping, layout).catch(console.error);
    setIsMapping(false);
  }

  if (isMapping)
    return <ColumnsStep {...layoutState} subtitle={file.fileName} onBack={onClose} onContinue={finishMapping} />;
  return (
    <MatchesStep
      subtitle={file.fileName}
      layout={layout}
      sheetChooser={sheetChooser}
      onChangeColumns={() => setIsMapping(true)}
    />
  );
}

function SheetWizard({ sheets, ...props }: SheetProps & { sheets: Sheet[] }): ReactNode {
  const layoutState = useLayout(sheets, ['bank']);
  return layoutState ? <SheetSteps {...props} {...layoutState} /> : <BlankScreen />;
}

/** A workbook can have a sheet for each account or month. */
function StatementWizard(props: StatementProps): ReactNode {
  const t = useTranslator();
  const { sheets } = props.file;
  const [sheetIndex, setSheetIndex] = useState(0);
  const statements = sheets.filter((sheet) => listMissingFields(chooseLayout([sheet], ['bank'])).length === 0);
  if (statements.length < 2) return <SheetWizard {...props} sheets={sheets} sheetChooser={null} />;

  const sheetChooser = (
    <TitledChipGroup
      scrolls
      label={t('bankMatching.sheets')}
      options={[...statements.keys()]}
      value={sheetIndex}
      getLabel={(index) => statements[index]?.name ?? ''}
      onChange={setSheetIndex}
    />
  );
  return (
    <SheetWizard
      key={sheetIndex}
      {...props}
      sheets={statements.slice(sheetIndex, sheetIndex + 1)}
      sheetChooser={sheetChooser}
    />
  );
}

export function BankMatchingScreen(): ReactNode {
  const t = useTranslator();
  const [file, setFile] = useState<PickedFile | null>(null);
  if (file) return <StatementWizard file={file} onClose={() => setFile(null)} />;
  return (
    <FileStep title={t('bankMatching.title')} limits={STATEMENT_LIMITS} onRead={setFile}>
      <EmptyState icon={Landmark} title={t('bankMatching.introTitle')} message={t('bankMatching.intro')} />
    </FileStep>
  );
}
