/** Phones have no browser history. Their back button and gesture go through the router. */
export const onBrowserBack = (_listener: (event: { preventDefault(): void }) => void) => () => {};
