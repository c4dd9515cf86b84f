// The form also works without this script, which scales the photo and survives a failed request.

const MAX_PHOTO_SIDE_LENGTH = 1600;
const JPEG_QUALITY = 0.8;

/** Resolves to the scaled photo, or to null if none is chosen or it is unreadable. */
let scaledPhotoPromise = Promise.resolve(null);

function getElement(id) {
  return document.getElementById(id);
}

/** An image element applies the EXIF orientation, and decodes HEIC where the browser can. */
async function scalePhoto(file) {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const scale = Math.min(1, MAX_PHOTO_SIDE_LENGTH / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
}

function showPhoto(photo) {
  const input = getElement('photo');
  const preview = getElement('photo-preview');
  if (photo) preview.src = URL.createObjectURL(photo);
  else input.value = '';
  preview.hidden = !photo;
  input.hidden = Boolean(photo);
  getElement('remove-photo').hidden = !photo;
  getElement('open-camera').hidden = Boolean(photo) || !('capture' in input);
}

async function preparePhoto(file) {
  const photo = file ? await scalePhoto(file).catch(() => null) : null;
  const { unreadableMessage } = getElement('photo').dataset;
  getElement('photo-error').textContent = file && !photo ? unreadableMessage : '';
  showPhoto(photo);
  return photo;
}

/** The file picker of some phones offers only the library. */
function openCamera() {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', capture: 'environment', hidden: true });
  document.body.append(input);
  input.click();
}

/** Replaces the page's content with the server's answer, and keeps the chosen photo. */
function showResponsePage(html, photo) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const focusTarget = page.querySelector('[data-focus]');
  if (!focusTarget) throw new Error('the response is not a page of this server');
  document.title = page.title;
  document.querySelector('main').replaceWith(page.querySelector('main'));
  if (getElement('photo')) showPhoto(photo);
  window.scrollTo(0, 0);
  focusTarget.focus();
}

async function sendReport(form) {
  const hasChosenFile = getElement('photo').files.length > 0;
  const photo = await scaledPhotoPromise;
  if (hasChosenFile && !photo) return;
  const body = new FormData(form);
  if (photo) body.set('photo', photo, 'photo.jpg');
  const response = await fetch(form.action, { method: 'POST', body });
  showResponsePage(await response.text(), photo);
}

async function handleSubmit(event) {
  event.preventDefault();
  const button = event.target.querySelector('[type=submit]');
  const networkError = getElement('network-error');
  button.disabled = true;
  networkError.hidden = true;
  try {
    await sendReport(event.target);
  } catch {
    networkError.hidden = false;
  } finally {
    button.disabled = false;
  }
}

// The listeners are on the document, because a response replaces the form.
document.addEventListener('submit', handleSubmit);
document.addEventListener('change', ({ target }) => {
  if (target.type === 'file') scaledPhotoPromise = preparePhoto(target.files[0]);
});
document.addEventListener('click', ({ target }) => {
  if (target.closest('#open-camera')) openCamera();
  if (target.closest('#remove-photo')) scaledPhotoPromise = preparePhoto(null);
});

// On a slow connection, a file can be chosen before this script arrives.
const initialFile = getElement('photo')?.files[0];
if (initialFile) scaledPhotoPromise = preparePhoto(initialFile);
else if (getElement('photo')) showPhoto(null);
