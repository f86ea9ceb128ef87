/** Writes the failure of a native call that has no caller to report to into the device log. */
export function logRejection(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => console.error(`${operationName} failed`, error));
}
