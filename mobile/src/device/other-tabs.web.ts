const channel = new BroadcastChannel('notary-session');

channel.addEventListener('message', () => window.location.reload());

/** Tabs share one store, so they all start again when one of them signs in or out. */
export function tellOtherTabs(): void {
  channel.postMessage('changed');
}
