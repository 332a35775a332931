import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { DEFAULT_LIMITS, FileError, type FileProblem, getMaxFileBytes } from '../../importing/file/file-error';
import { readSheets } from '../../importing/file/read-file';
import type { Sheet } from '../../importing/sheet';
import type { IncomingFile, Pickers } from '../../ports/files';
import { describeFileProblem } from '../../text/import-problems';
import { IMPORT_TEXT } from '../../text/import-wizard';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen, type ScreenProps } from '../../ui/screen';
import { usePorts } from '../common/services';
import { LabelledProgress } from './step-screen';

export interface PickedFile {
  fileName: string;
  sheets: Sheet[];
}

/** Returns null if the owner cancels. */
async function pickFile(pickers: Pickers): Promise<IncomingFile | null> {
  const result = await pickers.pickFile({ maxBytes: getMaxFileBytes(DEFAULT_LIMITS) });
  if (result.status === 'cancelled') return null;
  if (result.status === 'failed') throw new FileError({ code: 'unreadable' });
  if (result.status === 'tooLarge') {
    throw new FileError({ code: 'tooLarge', maxBytes: getMaxFileBytes(DEFAULT_LIMITS, result.fileName) });
  }
  return result.value;
}

interface FileStepProps extends ScreenProps {
  onRead: (file: PickedFile) => void | Promise<void>;
}

/** A screen whose main action picks and reads a spreadsheet. It shows the progress, or why the file is refused. */
export function FileStep({ onRead, children, ...screenProps }: FileStepProps): ReactNode {
  const { pickers } = usePorts();
  const isBusyRef = useRef(false);
  const [fraction, setFraction] = useState<number | null>(null);
  const [problem, setProblem] = useState<FileProblem | null>(null);

  const onProgressShownRef = useRef<() => void>(undefined);
  const isReading = fraction !== null;
  useEffect(() => {
    if (isReading) onProgressShownRef.current?.();
  }, [isReading]);

  /** Resolves once React has committed the indicator. Parsing a workbook blocks every later render until it ends. */
  function showProgress(): Promise<void> {
    return new Promise((resolve) => {
      onProgressShownRef.current = resolve;
      setFraction(0);
    });
  }

  async function chooseFile(): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setProblem(null);
    try {
      const file = await pickFile(pickers);
      if (file) {
        await showProgress();
        await onRead({ fileName: file.fileName, sheets: await readSheets(file, { onProgress: setFraction }) });
      }
    } catch (error) {
      if (!(error instanceof FileError)) console.error(error);
      setProblem(error instanceof FileError ? error.problem : { code: 'unreadable' });
    }
    setFraction(null);
    isBusyRef.current = false;
  }

  const footer = (
    <>
      {isReading && <LabelledProgress label={IMPORT_TEXT.reading} fraction={fraction} />}
      <Button
        icon={FileSpreadsheet}
        label={IMPORT_TEXT.chooseFile}
        disabled={isReading}
        onPress={() => void chooseFile()}
      />
    </>
  );
  return (
    // A new key resets the scroll position, which brings the banner into view.
    <Screen key={problem?.code} {...screenProps} footer={footer}>
      {problem && <Banner tone="danger" message={describeFileProblem(problem)} />}
      {children}
    </Screen>
  );
}
