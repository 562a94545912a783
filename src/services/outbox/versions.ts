import type { OutboxItem } from './types';

function getVersion(value: unknown): unknown {
  return typeof value === 'object' && value !== null && 'version' in value
    ? value.version
    : undefined;
}

/**
 * Returns the queued edits that started from the same version as `sentItem`,
 * moved to the version that it produced.
 */
export function rebaseQueuedEdits(
  items: readonly OutboxItem[],
  sentItem: OutboxItem,
  response: unknown,
): OutboxItem[] {
  const baseVersion = getVersion(sentItem.request.body);
  const version = getVersion(response);
  if (baseVersion === undefined || version === undefined) {
    return [];
  }
  return items
    .filter(
      ({ state, sequence, request }) =>
        state === 'queued' &&
        sequence > sentItem.sequence &&
        request.path === sentItem.request.path &&
        getVersion(request.body) === baseVersion,
    )
    .map(item => ({
      ...item,
      request: { ...item.request, body: { ...item.request.body, version } },
    }));
}
