import { InlineMessage } from '@/shared/components';

/** Replaces a quote's actions while one of them is in the outbox. */
export function QueuedMessage({ message }: { message: string }) {
  return (
    <InlineMessage
      tone="warning"
      icon="cloud-upload-outline"
      message={message}
    />
  );
}
