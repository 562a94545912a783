import { useClaims } from '@/services/workspace/hooks';

export function useIsClient(): boolean {
  return useClaims().role === 'propertyManager';
}
