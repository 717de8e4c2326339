import type { SystemBrowser } from '@/shared/device';

const DIALOG_STYLE = `display: grid; grid-template-rows: 48px 1fr; width: 100%; max-width: none;
  height: calc(100% - 56px); max-height: none; margin: auto 0 0; border-radius: 12px 12px 0 0;
  font: 600 15px system-ui, sans-serif;`;

/** Shows the page in a modal iframe, as a phone shows its in-app browser. */
export const fakeSystemBrowser: SystemBrowser = {
  // A getter, because a phone's development bundle also evaluates this module.
  get returnUrl() {
    return `${location.origin}/`;
  },

  async openPage(url) {
    const dialog = document.createElement('dialog');
    dialog.style.cssText = DIALOG_STYLE;

    const closeButton = document.createElement('button');
    closeButton.textContent = 'Close browser';
    closeButton.addEventListener('click', () => dialog.close());

    const frame = document.createElement('iframe');
    frame.title = 'System browser';
    frame.style.cssText = 'width: 100%; height: 100%;';
    // Without scripts, loading `returnUrl` does not start a second instance of the app.
    frame.sandbox.add('allow-forms', 'allow-same-origin');
    frame.src = url;
    frame.addEventListener('load', () => {
      // `contentDocument` is null until the frame returns to the app's origin.
      if (frame.contentDocument) dialog.close();
    });

    dialog.append(closeButton, frame);
    document.body.append(dialog);
    dialog.showModal();
    await new Promise((resolve) => dialog.addEventListener('close', resolve));
    dialog.remove();
  },
};
