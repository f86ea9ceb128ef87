import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentProps, useContext, useEffect } from 'react';

import type { StoreOutcome } from '../../features/entitlement/entitlementSlice';
import { HapticsContext } from '../../ui/HapticsContext';
import { Notice } from '../../ui/Notice';
import { useIsLargeText } from '../../ui/typography';

const NOTICES: Record<StoreOutcome, ComponentProps<typeof Notice>> = {
  purchased: { icon: BadgeCheck, title: 'Purchase complete.' },
  restored: { icon: BadgeCheck, title: 'Purchase restored.' },
  pending: {
    icon: Hourglass,
    title: 'Waiting for approval.',
    message: 'The app unlocks by itself once the store confirms the payment.',
  },
  cancelled: { icon: Info, title: 'Cancelled. Nothing changed.' },
  notOwned: {
    icon: SearchX,
    title: 'No purchase found.',
    message: 'Check that this phone uses the store account you bought with.',
  },
  unavailable: { icon: CloudOff, title: 'Store unavailable, try again.' },
};

/** The result of a purchase or a restore, for a screen's fixed footer. */
export function StoreNotice({ outcome }: { outcome: StoreOutcome }) {
  const { message, ...notice } = NOTICES[outcome];
  const playHaptic = useContext(HapticsContext);

  useEffect(() => {
    if (outcome === 'purchased' || outcome === 'restored') playHaptic('success');
  }, [outcome, playHaptic]);

  // Under large text the message would make the footer cover the screen.
  return <Notice {...notice} message={useIsLargeText() ? undefined : message} />;
}
