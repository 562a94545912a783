import {
  itemSchema,
  listLinkableItems,
  toItemInput,
} from '@/features/templates/utils/templateForm';

import { buildTemplate, buildTemplateItem } from '../../support/factories';

const ITEM = {
  id: '',
  equipmentKind: 'heatingUnit',
  text: 'Pressure',
  needsReading: true,
  unit: 'bar',
  cumulative: false,
  expectedMin: '',
  expectedMax: '',
};

it('sends a typed bound as a decimal and an empty one as null', async () => {
  const item = await itemSchema.validate({ ...ITEM, expectedMin: '1,5' });

  expect(toItemInput(item)).toMatchObject({
    id: null,
    expectedMin: '1.5',
    expectedMax: null,
  });
});

it('refuses a maximum below the minimum', async () => {
  await expect(
    itemSchema.validate({ ...ITEM, expectedMin: '10,5', expectedMax: '9' }),
  ).rejects.toThrow("The maximum can't be below the minimum.");
});

it('offers the readings of the same kind and unit that the template lacks', () => {
  const [linkable, present, otherUnit] = ['bar', 'bar', '°C'].map(unit =>
    buildTemplateItem({ equipmentKind: 'heatingUnit', unit }),
  );
  const templates = [buildTemplate({ items: [linkable, present, otherUnit] })];

  expect(listLinkableItems(templates, ITEM, [present])).toEqual([linkable]);
});
