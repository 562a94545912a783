// The app logs each injected failure of background work.
console.warn = () => {};
