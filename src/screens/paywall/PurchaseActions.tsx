import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import {
  selectIsPurchasePending,
  selectPrice,
  selectStoreOperation,
  type StoreOutcome,
  storeOutcomeDismissed,
} from '../../features/entitlement/entitlementSlice';
import { buyUnlock, loadPrice, restorePurchase } from '../../features/entitlement/purchaseCommands';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/typography';
import { StoreNotice } from './StoreNotice';

/** On a shorter screen the caption would cover the list of benefits. */
const MIN_CAPTION_FRAME_HEIGHT = 640;

function BuyButton() {
  const dispatch = useAppDispatch();
  const price = useAppSelector(selectPrice);
  const operation = useAppSelector(selectStoreOperation);

  function reloadPrice() {
    dispatch(storeOutcomeDismissed());
    void dispatch(loadPrice());
  }

  if (price.status !== 'loaded') {
    const isLoading = price.status === 'loading';
    return (
      <Button
        label={isLoading ? 'Getting the price' : 'Try again'}
        icon={RotateCcw}
        isBusy={isLoading}
        onPress={reloadPrice}
      />
    );
  }
  return (
    <Button
      label={operation === 'buy' ? 'Waiting for the store' : `Buy for ${price.text}`}
      isBusy={operation === 'buy'}
      isDisabled={operation === 'restore'}
      onPress={() => void dispatch(buyUnlock())}
    />
  );
}

/** The Paywall's footer before the unlock. Mounting it asks the store for the price. */
export function PurchaseActions({ outcome }: { outcome: StoreOutcome | null }) {
  const dispatch = useAppDispatch();
  const isPriceUnavailable = useAppSelector(selectPrice).status === 'unavailable';
  const isPending = useAppSelector(selectIsPurchasePending);
  const operation = useAppSelector(selectStoreOperation);
  const shownOutcome = outcome ?? (isPending ? 'pending' : isPriceUnavailable ? 'unavailable' : null);
  const isLargeText = useIsLargeText();
  const hasSpaceForCaption = useSafeAreaFrame().height >= MIN_CAPTION_FRAME_HEIGHT && !isLargeText;

  useEffect(() => void dispatch(loadPrice()), [dispatch]);

  return (
    <>
      {shownOutcome !== null && <StoreNotice outcome={shownOutcome} />}
      {shownOutcome === null && hasSpaceForCaption && (
        <Text color="textSecondary" isCentered>
          One purchase. No subscription.
        </Text>
      )}
      <BuyButton />
      <Button
        label="Restore"
        variant="text"
        isBusy={operation === 'restore'}
        isDisabled={operation === 'buy'}
        onPress={() => void dispatch(restorePurchase())}
      />
    </>
  );
}
