import type { Page } from '@playwright/test';

declare global {
  interface Window {
    cameraImage?: HTMLImageElement;
  }
}

/** Runs in the page. The camera keeps its permission check and streams `window.cameraImage`. */
export function installCanvasCamera() {
  if (!navigator.mediaDevices) return;
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);

  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const deviceStream = await getUserMedia(constraints);
    deviceStream.getTracks().forEach((track) => track.stop());

    const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 1280 });
    const context = canvas.getContext('2d')!;
    const stream = canvas.captureStream();
    // The preview mirrors any camera that does not say that it faces away from the user.
    const [track] = stream.getVideoTracks();
    const settings = { ...track.getSettings(), facingMode: 'environment' };
    track.getSettings = () => settings;
    const timer = setInterval(() => {
      if (!stream.active) clearInterval(timer);
      context.fillStyle = '#4d565e';
      context.fillRect(0, 0, canvas.width, canvas.height);
      const image = window.cameraImage;
      if (!image) return;
      const scale = Math.min(canvas.width / image.width, canvas.height / image.height);
      const [width, height] = [image.width * scale, image.height * scale];
      context.drawImage(
        image,
        (canvas.width - width) / 2,
        (canvas.height - height) / 2,
        width,
        height,
      );
    }, 200);
    return stream;
  };
}

/** Shows a JPEG or PNG to the camera until the next page load. */
export async function showToCamera(page: Page, image: Buffer) {
  await page.evaluate(async (base64) => {
    const element = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await element.decode();
    window.cameraImage = element;

    // The first frame may have been drawn before the image changed.
    const video = document.querySelector('video');
    for (let frameIndex = 0; video && frameIndex < 2; frameIndex += 1) {
      await new Promise((resolve) => {
        video.requestVideoFrameCallback(resolve);
        video.addEventListener('pause', resolve);
        if (!video.isConnected) resolve(undefined);
      });
    }
  }, image.toString('base64'));
}

export async function waitForCameraPreview(page: Page) {
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
}
