import type { Page } from '@playwright/test';

/** Runs in the page: the camera becomes a canvas that shows whatever is held up to it. */
export function installFakeCamera() {
  if (!navigator.mediaDevices) return;
  const canvas = Object.assign(document.createElement('canvas'), { width: 1920, height: 1440 });
  let picture;
  const draw = () => {
    const context = canvas.getContext('2d');
    if (picture) context.drawImage(picture, 0, 0);
    else context.fillRect(0, 0, canvas.width, canvas.height);
  };
  let timer;
  navigator.mediaDevices.getUserMedia = async () => {
    if (window.cameraDenied) throw new DOMException('Permission denied', 'NotAllowedError');
    const stream = canvas.captureStream();
    clearInterval(timer);
    timer = setInterval(() => stream.active && draw(), 200);
    draw();
    return stream;
  };
  window.holdUpToCamera = async base64 => {
    const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    picture = await createImageBitmap(new Blob([bytes]));
    Object.assign(canvas, { width: picture.width, height: picture.height });
    draw();
  };
}

/** Shows a photo to the open camera, and waits until the viewfinder has it. */
export async function holdUpToCamera(page: Page, photo: Buffer) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState >= 2);
  await page.evaluate(async base64 => {
    await window.holdUpToCamera(base64);
    const video = document.querySelector('video');
    for (let frame = 0; frame < 2; frame++) {
      await new Promise(resolve => video.requestVideoFrameCallback(resolve));
    }
  }, photo.toString('base64'));
}
