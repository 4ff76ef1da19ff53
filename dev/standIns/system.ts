// Stands in for the phone's own surfaces: the share sheet, the Settings app and the window's theme.
import type { Services, Sharing } from '../../device/services';
import type { BlobStore } from './blobStore';

const DOWNLOAD_START_MS = 60_000;

function element<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, css: string, text = '') {
  const made = document.createElement(tag);
  made.style.cssText = css;
  made.textContent = text;
  return made;
}

/** Resolves when the dialog is closed, as the share sheet does. */
function showDialog(testId: string, title: string, text: string): Promise<void> {
  const dialog = element(
    'dialog',
    `box-sizing: border-box; width: min(100% - 32px, 400px); margin-bottom: 16px; padding: 20px;
     border: 0; border-radius: 20px; box-shadow: 0 0 0 100vmax #0005; font: 16px/1.4 system-ui;
     background: light-dark(#fff, #222)`,
  );
  dialog.dataset.testid = testId;
  dialog.ariaLabel = title;
  dialog.lang = 'en';
  const done = element(
    'button',
    `width: 100%; height: 48px; border: 0; border-radius: 12px; background: #0d74ce; color: #fff;
     font: 600 16px system-ui; cursor: pointer`,
    'Done',
  );
  done.onclick = () => dialog.close();
  dialog.append(
    element('h2', 'margin: 0; font-size: 18px', title),
    element(
      'p',
      `margin: 12px 0 16px; padding: 12px; border-radius: 12px; background: #8882;
       white-space: pre-wrap; overflow-wrap: anywhere`,
      text,
    ),
    done,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => (dialog.onclose = () => resolve(dialog.remove())));
}

export function createSharing(store: BlobStore): Sharing {
  return {
    text: (message) => showDialog('share-sheet', 'Share', message),
    async file(path) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await store.read(path));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
    },
  };
}

export const openSystemSettings: Services['openSystemSettings'] = () =>
  showDialog(
    'system-settings',
    'System settings',
    'A phone opens its settings for Figshelf here. In a browser, allow the camera from the icon beside the address.',
  );

export const applyTheme: Services['applyTheme'] = (scheme, background) => {
  const { style } = document.documentElement;
  style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  style.background = background;
};
