import { QRCanvas, rearCamera } from '/admin/inspection/qr/dom.js';

const preview = document.querySelector('#camera-preview');
const cameraButton = document.querySelector('#camera-button');
const cameraError = document.querySelector('#camera-error');
const payloadInput = document.querySelector('[name="payload"]');

async function readPayload() {
  const camera = await rearCamera(preview);
  const canvas = new QRCanvas();
  try {
    for (;;) {
      await new Promise((resolve) => window.requestAnimationFrame(resolve));
      const payload = await camera.readFrame(canvas, true);
      if (payload) return payload;
    }
  } finally {
    camera.stop();
  }
}

async function scanTicket() {
  // The previous traveller's verdict must not stay on screen during the next scan.
  document.querySelector('#inspection-result')?.remove();
  cameraError.hidden = true;
  cameraButton.hidden = true;
  preview.hidden = false;
  try {
    payloadInput.value = await readPayload();
    payloadInput.form.requestSubmit();
  } catch {
    cameraError.hidden = false;
  }
  cameraButton.hidden = false;
  preview.hidden = true;
}

cameraButton.addEventListener('click', scanTicket);

// The field keeps the focus for a handheld scanner, and an on-screen keyboard would cover the verdict.
payloadInput.inputMode = 'none';
payloadInput.focus({ preventScroll: true });
