import type { Unsubscribe } from './observable';

/** What the store knows about the unlock. `pending` is Ask to Buy or a payment that has not cleared. */
export type Ownership =
  { status: 'purchased'; token: string } | { status: 'pending' } | { status: 'notOwned' };

export type PurchaseResult = Ownership | { status: 'cancelled' };

/**
 * The store's side of the one non-consumable product. Each method connects on demand, rejects when the
 * store fails, and has no timeout of its own. No error contains a purchase token.
 */
export interface PurchaseService {
  /** The localized price, such as "$9.99". */
  getPrice(): Promise<string>;
  /** Shows the store's payment sheet. Resolves with `purchased` if the account already owns the product. */
  buy(): Promise<PurchaseResult>;
  /** Shows no prompt. */
  getOwnership(): Promise<Ownership>;
  /** Synchronizes with the store account, which may ask the user to sign in, then reads the ownership. */
  restore(): Promise<PurchaseResult>;
  /** Confirms delivery. Google Play refunds a purchase that is not confirmed within 3 days. Idempotent. */
  finishPurchase(): Promise<void>;
  /** Calls `listener` when the store reports a purchase while connected. Subscribing does not connect. */
  subscribe(listener: () => void): Unsubscribe;
  /** Closes the connection, if one is open. */
  disconnect(): void;
}
