import { incrementCounter } from './counters';

export type OperationType = 'read' | 'write' | 'request';

export interface Fault {
  kind: string;
  /** How many eligible operations succeed before this fault. */
  skipCount: number;
  /** Runs before the operation. */
  runBefore?(): unknown;
}

// A response body or a mutex can need several turns of the event loop.
const IDLE_TURN_COUNT = 6;

class InjectedError extends Error {}

export function rethrowUnlessInjected(error: unknown): void {
  if (!(error instanceof InjectedError)) {
    throw error;
  }
}

function getEligibleTypes({ kind }: Fault): OperationType[] {
  if (kind === 'kill' || kind === 'signOut') {
    return ['write', 'request'];
  }
  return kind === 'failWrite' ? ['write'] : ['request'];
}

function waitForNextTurn() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Mediates every storage, file and network operation of one app process. */
export class FaultInjector {
  isKilled = false;
  private readonly pendingOperations = new Set<Promise<unknown>>();

  /** `faults` is shared with later processes. A fault is removed when it fires. */
  constructor(private readonly faults: Fault[]) {}

  runOperation<Result>(
    type: OperationType,
    perform: (faultKind?: string) => Promise<Result>,
  ): Promise<Result> {
    const operation = this.performWithFault(type, perform).finally(() =>
      this.pendingOperations.delete(operation),
    );
    this.pendingOperations.add(operation);
    return operation;
  }

  /** Returns `store` with each method in `typesByMethod` mediated. */
  wrapStore(store, typesByMethod: Record<string, OperationType>) {
    const methods = Object.entries(typesByMethod).map(([name, type]) => [
      name,
      (...args) => this.runOperation(type, () => store[name](...args)),
    ]);
    return Object.fromEntries(methods);
  }

  /** Resolves once the app waits only for a timer or the user. */
  async waitUntilIdle(): Promise<void> {
    for (let turnCount = 0; turnCount < IDLE_TURN_COUNT; turnCount += 1) {
      await waitForNextTurn();
      if (this.pendingOperations.size > 0) {
        await Promise.allSettled(this.pendingOperations);
        turnCount = 0;
      }
    }
  }

  private async performWithFault(type: OperationType, perform) {
    await waitForNextTurn();
    this.assertAlive();
    const fault = this.takeFault(type);
    await fault?.runBefore?.();
    this.assertAlive();
    if (fault?.kind === 'failWrite') {
      throw new InjectedError('No space left on device');
    }
    try {
      return await perform(fault?.kind);
    } finally {
      this.isKilled ||= fault?.kind === 'kill';
      this.assertAlive();
    }
  }

  private takeFault(type: OperationType): Fault | undefined {
    const eligibleFaults = this.faults.filter(fault =>
      getEligibleTypes(fault).includes(type),
    );
    eligibleFaults.forEach(fault => (fault.skipCount -= 1));
    const dueFault = eligibleFaults.find(fault => fault.skipCount < 0);
    if (dueFault) {
      this.faults.splice(this.faults.indexOf(dueFault), 1);
      incrementCounter(`fault: ${dueFault.kind}`);
    }
    return dueFault;
  }

  /** A killed process can neither start an operation nor learn the result of one. */
  private assertAlive(): void {
    if (this.isKilled) {
      throw new InjectedError('the app process was killed');
    }
  }
}
