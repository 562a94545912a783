import { useFormat } from '@/shared/hooks';

/** `count` selects a text's plural form, and `amount` is shown in it. */
export function useCountOptions(): (count: number) => {
  count: number;
  amount: string;
} {
  const { formatCount } = useFormat();
  return count => ({ count, amount: formatCount(count) });
}
