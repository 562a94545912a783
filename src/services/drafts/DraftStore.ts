import { Mutex } from 'async-mutex';
import { logFailure } from '../runtime/logFailure';
import { Observable } from '../runtime/Observable';
import type { UserStorage } from '../storage/UserStorage';
import type { VisitDraft } from './types';

const DRAFT_PREFIX = 'drafts/';

export type DraftSaveState = 'saved' | 'saving' | 'failed';

/** Visit drafts. A change shows at once and is written straight afterwards. */
export class DraftStore {
  readonly drafts = new Observable<ReadonlyMap<string, VisitDraft>>(new Map());
  readonly saveState = new Observable<DraftSaveState>('saved');
  private readonly unsavedIds = new Set<string>();
  private readonly mutex = new Mutex();

  constructor(private readonly storage: UserStorage) {}

  async load(): Promise<void> {
    const drafts = await this.storage.readByPrefix<VisitDraft>(DRAFT_PREFIX);
    this.drafts.setValue(
      new Map([...drafts.values()].map(draft => [draft.id, draft])),
    );
  }

  getDraft(id: string): VisitDraft | undefined {
    return this.drafts.getValue().get(id);
  }

  /** Resolves once the draft is stored. */
  add(draft: VisitDraft): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.write({ [DRAFT_PREFIX + draft.id]: draft });
      this.publishDraft(draft);
    });
  }

  /** `change` receives the latest draft, so that quick edits never overwrite each other. */
  update(id: string, change: (draft: VisitDraft) => VisitDraft): void {
    const draft = this.getDraft(id);
    if (draft) {
      this.publishDraft(change(draft));
      this.unsavedIds.add(id);
      this.flush().catch(logFailure('draft write'));
    }
  }

  /** Resolves once every change is stored, retrying any that failed. */
  flush(): Promise<void> {
    if (this.unsavedIds.size > 0 && this.saveState.getValue() === 'saved') {
      this.saveState.setValue('saving');
    }
    return this.mutex.runExclusive(async () => {
      for (const id of [...this.unsavedIds]) {
        await this.writeDraft(id);
      }
      if (this.unsavedIds.size === 0) {
        this.saveState.setValue('saved');
      }
    });
  }

  remove(id: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.remove([DRAFT_PREFIX + id]);
      const drafts = new Map(this.drafts.getValue());
      drafts.delete(id);
      this.unsavedIds.delete(id);
      this.drafts.setValue(drafts);
    });
  }

  private publishDraft(draft: VisitDraft): void {
    this.drafts.setValue(new Map(this.drafts.getValue()).set(draft.id, draft));
  }

  private async writeDraft(id: string): Promise<void> {
    this.unsavedIds.delete(id);
    try {
      await this.storage.write({ [DRAFT_PREFIX + id]: this.getDraft(id) });
    } catch (error) {
      this.unsavedIds.add(id);
      this.saveState.setValue('failed');
      throw error;
    }
  }
}
