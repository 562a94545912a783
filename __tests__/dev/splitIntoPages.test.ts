import { splitIntoPages } from '../../dev/device/splitIntoPages';

function getPageBottoms(blocks) {
  return splitIntoPages({ contentHeight: 150, pageHeight: 100, blocks }).map(
    page => page.bottom,
  );
}

it('breaks before a row that crosses the end of the page', () => {
  expect(getPageBottoms([{ top: 90, bottom: 110 }])).toEqual([90, 150]);
});

it('moves a heading to the page of the row that it overlaps', () => {
  const heading = { top: 70, bottom: 95 };
  const row = { top: 90, bottom: 110 };

  expect(getPageBottoms([heading, row])).toEqual([70, 150]);
});

it('cuts a block that is taller than a page', () => {
  expect(getPageBottoms([{ top: 10, bottom: 140 }])).toEqual([100, 150]);
});
