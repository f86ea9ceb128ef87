import { useSyncExternalStore } from 'react';

import type { Clock } from '../../src/services/clock';
import type { Unsubscribe } from '../../src/services/observable';
import { useObservableValue } from '../../src/services/useObservableValue';
import type { Phone } from './phone';
import type { PhoneName } from './preview';
import { getSafeAreaInsets } from './safeArea';

function subscribeToSeconds(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, 1_000);
  return () => clearInterval(timer);
}

function TimeOfDay({ clock }: { clock: Clock }) {
  const timeOfDay = useSyncExternalStore(subscribeToSeconds, () =>
    new Date(clock.getWallTimeMs()).toLocaleTimeString([], { timeStyle: 'short' }),
  );
  return <span>{timeOfDay}</span>;
}

export function PhoneFrame({ name, phone }: { name: PhoneName; phone: Phone }) {
  const { background, pictureInPicture, localNetwork } = phone.services;
  const size = useObservableValue(phone.size);
  const isLocked = useObservableValue(background.visibility) === 'locked';
  const isPictureInPicture = useObservableValue(pictureInPicture.state) === 'appWindow';
  const hasWifi = useObservableValue(localNetwork.interfaces).length > 0;
  const insets = getSafeAreaInsets(size);

  function returnToApp(): void {
    pictureInPicture.state.setValue('inactive');
    background.visibility.setValue('foreground');
  }

  return (
    <div className="phone">
      <div className="phone-screen" id={`${name}-screen`} style={size}>
        <iframe
          name={name}
          title={`The ${name} phone`}
          src="/"
          className={isPictureInPicture ? 'picture-in-picture' : ''}
        />
        {(isLocked || isPictureInPicture) && (
          <button className={isLocked ? 'return-button locked' : 'return-button'} onClick={returnToApp}>
            Click to return to the app
          </button>
        )}
        {insets.top > 0 && (
          <div className="status-bar" style={{ height: insets.top }} aria-hidden>
            <TimeOfDay clock={phone.services.clock} />
            <span>{hasWifi ? 'Wi-Fi' : 'No Wi-Fi'}</span>
          </div>
        )}
        {insets.bottom > 0 && <div className="home-indicator" />}
      </div>
    </div>
  );
}
