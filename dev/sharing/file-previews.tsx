import { type ReactNode, useRef, useState } from 'react';
import { loadSheetJs } from '../../src/importing/file/read-workbook';
import type { OutgoingFile } from '../../src/ports/files';

const MAX_PREVIEW_ROW_COUNT = 200;
const TEXT_MIME_TYPE = /^text\/|[/+]json$/;

/** The browser's print dialog saves the PDF. */
export function PdfPreview({ html }: { html: string }): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <>
      <iframe ref={frameRef} title="Preview" sandbox="allow-same-origin allow-modals" srcDoc={html} />
      <button onClick={() => frameRef.current?.contentWindow?.print()}>Save as PDF</button>
    </>
  );
}

function WorkbookPreview({ bytes }: { bytes: Uint8Array }): ReactNode {
  const { read, utils } = loadSheetJs();
  const [workbook] = useState(() => read(bytes, { sheetRows: MAX_PREVIEW_ROW_COUNT }));
  const [sheetName, setSheetName] = useState(workbook.SheetNames[0] ?? '');
  const rows = utils.sheet_to_json<string[]>(workbook.Sheets[sheetName] ?? {}, { header: 1, raw: false });
  const columnCount = Math.max(...rows.map((row) => row.length));
  return (
    <>
      <label>
        Up to {MAX_PREVIEW_ROW_COUNT} rows of sheet{' '}
        <select onChange={(event) => setSheetName(event.target.value)}>
          {workbook.SheetNames.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <div className="sheet" tabIndex={0}>
        <table>
          <tbody>
            {rows.map((row, rowIndex) => (
              <tr key={rowIndex}>
                {Array.from(row, (text, columnIndex) => (
                  <td key={columnIndex} colSpan={row.length === 1 ? columnCount : 1}>
                    {text}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </>
  );
}

export function FilePreview({ file: { fileName, mimeType, bytes } }: { file: OutgoingFile }): ReactNode {
  if (fileName.endsWith('.xlsx')) return <WorkbookPreview bytes={bytes} />;
  if (TEXT_MIME_TYPE.test(mimeType)) return <pre>{new TextDecoder().decode(bytes)}</pre>;
  return <p>{bytes.length.toLocaleString()} bytes. This kind of file has no preview.</p>;
}
