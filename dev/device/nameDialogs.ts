function nameOpenDialogs(): void {
  for (const dialog of document.querySelectorAll('[aria-modal]')) {
    dialog.ariaLabel =
      dialog.querySelector('[role="heading"]')?.textContent ?? null;
  }
}

/**
 * react-native-web renders a native modal as an ARIA dialog, which needs a
 * name, and the sheet library passes none. Each takes its heading's text.
 */
export function nameDialogs(): void {
  const portalObserver = new MutationObserver(nameOpenDialogs);
  new MutationObserver(records => {
    for (const portal of records.flatMap(record => [...record.addedNodes])) {
      portalObserver.observe(portal, { childList: true, subtree: true });
    }
    nameOpenDialogs();
  }).observe(document.body, { childList: true });
}
