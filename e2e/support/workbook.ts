import { execFileSync } from 'node:child_process';

/** Returns the text cells of each row of the workbook's first sheet. */
export function readSheetRows(workbookPath: string) {
  const xml = execFileSync('unzip', ['-p', workbookPath, 'xl/worksheets/sheet1.xml']).toString();
  const [, ...rows] = xml.split('<row ');
  return rows.map((row) => [...row.matchAll(/<t>(.*?)<\/t>/g)].map(([, text]) => text));
}
