import type { ComponentType } from 'react';

import { createApp } from '../../src/app/createApp';
import { useObservableValue } from '../../src/services/useObservableValue';
import type { ScannerViewProps } from '../../src/services/views';
import { TextScaleContext } from '../../src/ui/typography';
import { ScannerView } from '../browser/ScannerView';
import { VideoView } from '../browser/VideoView';
import type { PhoneName, Preview } from './preview';
import { getSafeAreaInsets } from './safeArea';

function applySafeAreaInsets(): void {
  const { top, right, bottom, left } = getSafeAreaInsets({
    width: window.innerWidth,
    height: window.innerHeight,
  });
  document.documentElement.style.setProperty(
    '--safe-area-insets',
    `${top}px ${right}px ${bottom}px ${left}px`,
  );
}

/** Runs inside the iframe of phone `name`, and returns that iframe's root component. */
export function launchPhoneApp(preview: Preview, name: PhoneName): ComponentType {
  const phone = preview[name];

  function getOtherScreen(): Document | null {
    return window.parent.document.querySelector<HTMLIFrameElement>(`iframe:not([name=${name}])`)!
      .contentDocument;
  }

  function PhoneScannerView(props: ScannerViewProps) {
    return (
      <ScannerView
        {...props}
        input={useObservableValue(phone.scannerInput)}
        getOtherScreen={getOtherScreen}
      />
    );
  }

  document.documentElement.classList.add('phone-document');
  applySafeAreaInsets();
  window.addEventListener('resize', applySafeAreaInsets);

  const app = createApp({ ...phone.services, views: { VideoView, ScannerView: PhoneScannerView } });
  phone.app = app;
  window.addEventListener('pagehide', () => app.dispose());

  return function PhoneApp() {
    return (
      <TextScaleContext value={useObservableValue(phone.textScale)}>
        <app.App />
      </TextScaleContext>
    );
  };
}
