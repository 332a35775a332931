import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FileError } from '../../importing/file/file-error';
import { createTooLargeError, DEFAULT_LIMITS, getMaxFileBytes, type ImportLimits } from '../../importing/file/limits';
import { readSheets } from '../../importing/file/read-file';
import type { Sheet } from '../../importing/sheet';
import type { IncomingFile, Pickers } from '../../ports/files';
import { Button } from '../../ui/button';
import { Screen, type ScreenProps } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { usePorts } from '../common/services';
import { useAction } from '../common/use-action';
import { useKeepAwake } from '../common/use-keep-awake';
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
  if (result.status === 'tooLarge') throw createTooLargeError(DEFAULT_LIMITS, result.fileName);
  return result.value;
}

interface FileStepProps extends ScreenProps {
  limits?: ImportLimits;
  onRead: (file: PickedFile) => void | Promise<void>;
}

/** A screen whose main action picks and reads a spreadsheet. It shows the progress, or why the file is refused. */
export function FileStep({ limits, onRead, children, ...screenProps }: FileStepProps): ReactNode {
  const t = useTranslator();
  const { pickers } = usePorts();

  const [fraction, setFraction] = useState<number | null>(null);

  const onProgressShownRef = useRef<() => void>(undefined);
  const isReading = fraction !== null;
  useKeepAwake(isReading);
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
    const file = await pickFile(pickers);
    if (!file) return;
    await showProgress();
    await onRead({ fileName: file.fileName, sheets: await readSheets(file, { limits, onProgress: setFraction }) });
  }

  const action = useAction({ kind: 'readFile', execute: () => chooseFile().finally(() => setFraction(null)) });

  const footer = (
    <>
      {isReading && <LabelledProgress label={t('importing.reading')} fraction={fraction} />}
      <Button icon={FileSpreadsheet} label={t('importing.chooseFile')} disabled={isReading} onPress={action.run} />
    </>
  );
  return (
    // A new key resets the scroll position, which brings the banner into view.
    <Screen key={action.failure?.message} {...screenProps} footer={footer}>
      <FailureNotice failure={action.failure} />
      {children}
    </Screen>
  );
}
