import { DASHBOARD_VIEWPORT, pressDialogButton, test } from '../support/dashboard';
import {
  chooseFile,
  finishImport,
  getCommitButton,
  getTargetSelect,
  openUploadPage,
  overrideImport,
  uploadCsv,
} from '../support/import';
import {
  DASHBOARD_PHONE_VIEWPORT,
  DASHBOARD_VIEWPORTS,
  takeScreenshots,
} from '../support/screenshots';

const LINES = [
  'Plant A equipment register',
  'Asset no.;Name;Manufacturer;Building;Room;Purchase date;Purchase cost;Cost centre;Checked',
  'P-001;Conveyor drive motor;WEG;Production hall;Line 1;03/04/2021;1,250;Packing;',
  'P-002;Screw compressor;Kaeser;Utilities;Kühlraum;05/06/2019;18,400;Utilities;',
  'P-003;Roller mill;Bühler;Milling;Mill 7;01/02/2016;92,000;Milling;',
  'P-003;Pressure washer;Kärcher;Utilities;Wash bay;11/12/2022;2,100;Cleaning;',
  'P-005;Hall heater;Wolf;Production hall;Line 2;spring;3,300;Packing;',
];

test('import', async ({ page, owner }) => {
  const captureState = (name: string) =>
    takeScreenshots(page, `import-${name}`, DASHBOARD_VIEWPORTS);

  await openUploadPage(page, owner);
  // A handler that never answers keeps the upload pending.
  await page.route('**/imports', () => undefined, { times: 1 });
  await chooseFile(page, 'register.csv', Buffer.from(LINES.join('\n')));
  await captureState('uploading');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await uploadCsv(page, LINES, 'latin1');
  await page.getByRole('radio', { name: 'Day first' }).check();
  await page.getByText('Answer 2 questions first').waitFor();
  await captureState('questions');

  await page.getByRole('radio', { name: 'Western European' }).first().check();
  await page.getByRole('radio', { name: 'Decimal point' }).check();
  await getTargetSelect(page, 'Cost centre').selectOption('Name');
  await page.getByRole('alert').first().waitFor();
  await page.getByRole('main').press('End');
  await captureState('mapping');
  await page.setViewportSize(DASHBOARD_PHONE_VIEWPORT);
  await getTargetSelect(page, 'Cost centre').scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'import-mapping-table', [DASHBOARD_PHONE_VIEWPORT]);
  await page.setViewportSize(DASHBOARD_VIEWPORT);

  await getTargetSelect(page, 'Cost centre').selectOption('New field: Cost centre');
  await page.getByRole('button', { name: 'Options for “Cost centre”' }).click();
  await captureState('column-options');
  await pressDialogButton(page, 'Cancel');

  await getCommitButton(page).waitFor();
  await page.getByRole('button', { name: 'First assets' }).click();
  await page.getByRole('main').press('End');
  await captureState('assets');

  await finishImport(page);
  await page.getByRole('table', { name: 'Rejected rows' }).waitFor();
  await captureState('result');

  await page.getByRole('link', { name: 'Import another file' }).click();
  await chooseFile(page, 'register.pdf', Buffer.from('%PDF-1.7'));
  await page.getByRole('alert').waitFor();
  await captureState('upload');

  await page.getByRole('link', { name: 'register.csv' }).click();
  const counts = { rowCount: 4109, processedCount: 2500, createdCount: 2499 };
  for (const status of ['running', 'failed']) {
    await overrideImport(page, { ...counts, status });
    await page.reload();
    await page.getByText('2,499').waitFor();
    await captureState(status);
  }
});
