import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';
import { saveMapping } from '../../importing/columns/saved-mappings';
import { listMissingFields } from '../../importing/columns/suggest-layout';
import { BlankScreen } from '../../ui/blank-screen';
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

/** The columns are shown only if some are missing, or on request. */
function StatementSteps({ file, onClose, ...layoutState }: StatementProps & LayoutState<'bank'>): ReactNode {
  const { layout } = layoutState;
  const books = useBooks();
  const [isMapping, setIsMapping] = useState(listMissingFields(layout).length > 0);

  function finishMapping(): void {
    // The statement can be matched even if its mapping could not be saved for next time.
    books.write(saveMapping, layout).catch(console.error);
    setIsMapping(false);
  }

  if (isMapping)
    return <ColumnsStep {...layoutState} subtitle={file.fileName} onBack={onClose} onContinue={finishMapping} />;
  return <MatchesStep subtitle={file.fileName} layout={layout} onChangeColumns={() => setIsMapping(true)} />;
}

function StatementWizard(props: StatementProps): ReactNode {
  const layoutState = useLayout(props.file.sheets, ['bank']);
  return layoutState ? <StatementSteps {...props} {...layoutState} /> : <BlankScreen />;
}

export function BankMatchingScreen(): ReactNode {
  const t = useTranslator();
  const [file, setFile] = useState<PickedFile | null>(null);
  if (file) return <StatementWizard file={file} onClose={() => setFile(null)} />;
  return (
    <FileStep title={t('bankMatching.title')} onRead={setFile}>
      <EmptyState icon={Landmark} title={t('bankMatching.introTitle')} message={t('bankMatching.intro')} />
    </FileStep>
  );
}
