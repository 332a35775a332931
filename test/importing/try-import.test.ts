import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../support/temporary-directories';

const directory = createTemporaryDirectory();

function runScript(files: Record<string, string[]>) {
  const fileArguments = Object.entries(files).map(([sheetType, lines]) => {
    const path = join(directory, `${sheetType}.csv`);
    writeFileSync(path, lines.join('\n'));
    return `${sheetType}=${path}`;
  });
  const scriptArguments = ['--import', 'tsx', 'scripts/try-import.ts', '--as-of', '2026-03-20', ...fileArguments];
  return spawnSync(process.execPath, scriptArguments, { encoding: 'utf8' });
}

test('it prints the sums of everything, what was owed on the day, and the skipped rows', () => {
  const { stdout, stderr } = runScript({
    sales: ['Date,Party,Amt', '1 Mar 2026,Ravi,500', '5 Mar 2026,Ravi,500', '6 Mar 2026,Ravi,ask'],
    payments: ['Date,Party,Amt,Mode,UTR', '10 Mar 2026,Ravi,700,UPI,607011110002', '25 Mar 2026,Ravi,300,Cash,'],
    bank: ['Date,Narration,Deposit', '11 Mar 2026,UPI/607011110002,700'],
  });
  expect(JSON.parse(stdout)).toMatchObject({
    counts: { customers: 1, bills: 2, payments: 2, expenses: 0 },
    salesPaise: 100000,
    paymentsPaise: 100000,
    balancesPaise: { Ravi: 30000 },
    worklist: [{ customer: 'Ravi', maxDaysOverdue: 8, overduePaise: 30000 }],
    bankCredits: [{ date: '2026-03-11', paise: 70000, matched: true }],
  });
  expect(stderr).toContain('sales.csv: skipped: Row 4, Amt');
});

test('it exits with 1 when a required column is missing', () => {
  expect(runScript({ sales: ['Party,Amt', 'Ravi,500'] })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('sales.csv: A column is needed for: Date.'),
  });
});
