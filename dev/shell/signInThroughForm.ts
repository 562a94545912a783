function typeInto(input: HTMLInputElement, text: string): void {
  input.select();
  input.focus();
  // Unlike assigning `value`, this produces the input event that React expects.
  input.ownerDocument.execCommand('insertText', false, text);
}

/** Submits the app's sign-in form once, as soon as `appDocument` shows it. */
export function signInThroughForm(
  appDocument: Document,
  account: { email: string; password: string },
): void {
  const observer = new MutationObserver(submitFormIfShown);

  function submitFormIfShown(): void {
    const [emailInput, passwordInput] = appDocument.querySelectorAll('input');
    if (emailInput && passwordInput?.type === 'password') {
      observer.disconnect();
      typeInto(emailInput, account.email);
      typeInto(passwordInput, account.password);
      passwordInput.dispatchEvent(
        new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
      );
    } else if (appDocument.querySelector('[role=tablist]')) {
      // Tabs without the form mean that the phone is already signed in.
      observer.disconnect();
    }
  }

  observer.observe(appDocument, { childList: true, subtree: true });
  submitFormIfShown();
}
