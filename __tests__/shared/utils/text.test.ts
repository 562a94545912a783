import { filterBySearch, getInitials, requiredText } from '@/shared/utils';

describe('filterBySearch', () => {
  const names = ['Põhja 7', 'Łódź Tower', 'Тепловой узел №2', 'Mill Road 31'];

  it.each([
    ['pohja', ['Põhja 7']],
    ['PÕHJA', ['Põhja 7']],
    ['lodz', ['Łódź Tower']],
    ['тепловой', ['Тепловой узел №2']],
    ['31 mill', ['Mill Road 31']],
    ['.*', []],
    ['  ', names],
  ])('finds %j', (query, expected) => {
    expect(filterBySearch(names, query, name => [name])).toEqual(expected);
  });
});

it.each([
  ['Northside Property Care', 'NP'],
  ['  õie ', 'Õ'],
  ['Smith & Sons', 'SS'],
  ['', ''],
])('abbreviates %j as %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

describe('requiredText', () => {
  it('refuses text made of spaces', () => {
    expect(() => requiredText(5).validateSync('   ')).toThrow('Fill this in.');
  });

  it('trims before it checks the length', () => {
    expect(requiredText(5).validateSync('  Marta  ')).toBe('Marta');
  });

  it('refuses text over the limit', () => {
    expect(() => requiredText(4).validateSync('Marta')).toThrow(
      'Use at most 4 characters.',
    );
  });
});
