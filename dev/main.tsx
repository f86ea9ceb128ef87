/** The preview page holds every service. Each phone is an iframe that loads this entry again. */
import { registerRootComponent } from 'expo';

import { launchPhoneApp } from './preview/launchPhoneApp';
import { createPreview, PHONE_NAMES } from './preview/preview';
import { PreviewPage } from './preview/PreviewPage';

async function main(): Promise<void> {
  const phoneName = PHONE_NAMES.find((name) => name === window.name);
  if (phoneName !== undefined) {
    registerRootComponent(launchPhoneApp(window.parent.preview, phoneName));
    return;
  }
  window.preview = await createPreview();
  registerRootComponent(() => <PreviewPage preview={window.preview} />);
}

void main();
