import { rawTimeZones } from '@vvo/tzdb';

import type { SelectOption } from '@/shared/components';
import { joinDetails } from '@/shared/utils';

function createOption(name: string, description?: string): SelectOption {
  return { value: name, label: name.replace(/_/g, ' '), description };
}

/** The list groups equivalent zones, so it may lack `currentName`, which is then added. */
export function listTimeZoneOptions(currentName: string): SelectOption[] {
  const options = rawTimeZones.map(zone =>
    createOption(
      zone.name,
      joinDetails(zone.countryName, zone.mainCities.join(', ')),
    ),
  );
  return [
    options.find(option => option.value === currentName) ??
      createOption(currentName),
    ...options
      .filter(option => option.value !== currentName)
      .sort((first, second) => (first.value < second.value ? -1 : 1)),
  ];
}
