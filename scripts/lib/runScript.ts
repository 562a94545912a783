/** A failure whose message is all that the developer needs: no stack is shown. */
export class ScriptError extends Error {}

export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  });
}
