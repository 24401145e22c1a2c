export function tellOtherTabs(): void {
  // A phone runs one copy of the app.
}
