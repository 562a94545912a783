import type { IconName } from '@/shared/components/ui/Icon';
import type { Tone } from '@/theme';

/** In display order. */
export const EQUIPMENT_KINDS = [
  'heatingUnit',
  'waterMeter',
  'pump',
  'valve',
] as const;

export const EQUIPMENT_KIND_APPEARANCE: Record<
  (typeof EQUIPMENT_KINDS)[number],
  { icon: IconName; tone: Tone }
> = {
  heatingUnit: { icon: 'radiator', tone: 'warning' },
  waterMeter: { icon: 'gauge', tone: 'info' },
  pump: { icon: 'pump', tone: 'review' },
  valve: { icon: 'pipe-valve', tone: 'primary' },
};
