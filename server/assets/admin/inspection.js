import { QRCanvas, rearCamera } from '/admin/inspection/qr/dom.js';

const VIBRATION_MS = 40;

const result = document.querySelector('#inspection-result');
const preview = document.querySelector('#camera-preview');
const startButton = document.querySelector('#start-camera');
const stopButton = document.querySelector('#stop-camera');
const cameraError = document.querySelector('#camera-error');
const payloadInput = document.querySelector('[name="payload"]');

let isScanning = false;

function setScanning(value) {
  isScanning = value;
  startButton.hidden = isScanning;
  stopButton.hidden = !isScanning;
  preview.hidden = !isScanning;
  payloadInput.focus({ preventScroll: true });
}

/** Returns undefined when the inspector stops the camera. */
async function readPayload() {
  const camera = await rearCamera(preview);
  const canvas = new QRCanvas();
  try {
    while (isScanning) {
      await new Promise((resolve) => window.requestAnimationFrame(resolve));
      const payload = await camera.readFrame(canvas, true);
      if (payload) return payload;
    }
  } finally {
    camera.stop();
  }
}

function submitPayload(payload) {
  navigator.vibrate?.(VIBRATION_MS);
  payloadInput.value = payload;
  payloadInput.form.requestSubmit();
  startButton.ariaBusy = 'true';
}

async function scanTicket() {
  // The previous traveller's verdict must not stay on screen during the next scan.
  result.hidden = true;
  cameraError.hidden = true;
  setScanning(true);
  try {
    const payload = await readPayload();
    if (payload) submitPayload(payload);
  } catch {
    cameraError.hidden = false;
  }
  setScanning(false);
}

startButton.addEventListener('click', scanTicket);
stopButton.addEventListener('click', () => setScanning(false));
// On a slow connection, the previous verdict would be read as the answer to a handheld scan.
payloadInput.form.addEventListener('submit', () => (result.hidden = true));

// The field keeps the focus for a handheld scanner, and an on-screen keyboard would cover the verdict.
payloadInput.inputMode = 'none';
payloadInput.focus({ preventScroll: true });
