import { getOriginalDirectory } from '@/store/photoFiles';
import { listRecords } from '@/store/queries/records';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

export async function renderCapture(options = {}) {
  const app = await renderApp({
    url: '/capture',
    routes: ['capture'],
    isOnline: false,
    ...options,
  });
  return {
    ...app,
    listSaved: (collection) => listRecords(app.getWorkspace().store, collection),
    listPhotoFiles: () =>
      app.dependencies.files.listFiles(getOriginalDirectory(app.getWorkspace().store)),
  };
}

export async function takePhoto(slot) {
  await pressButton(`Add ${slot} photo`);
  await pressButton('Take photo');
  await pressButton('Done');
}
