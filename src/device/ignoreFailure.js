/** The catch handler for a native call whose failure leaves nothing to do. */
export function ignoreFailure() {}
