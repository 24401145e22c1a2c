/** The browser build talks to the server that served it. */
export const SERVER_ADDRESS = window.location.origin;
