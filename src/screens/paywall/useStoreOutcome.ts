import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import {
  selectStoreOutcome,
  type StoreOutcome,
  storeOutcomeDismissed,
} from '../../features/entitlement/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../features/hooks';

/** Returns the outcome of the last purchase or restore that finished while this screen was open. */
export function useStoreOutcome(): StoreOutcome | null {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      const dismissOutcome = () => void dispatch(storeOutcomeDismissed());
      dismissOutcome();
      return dismissOutcome;
    }, [dispatch]),
  );
  return useAppSelector(selectStoreOutcome);
}
