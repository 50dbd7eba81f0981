import {
  expect,
  getButton,
  openApp,
  pressButton,
  rateTracks,
  selectTab,
  test,
} from './support';

// Lists recycle their rows, which must not change the order that a screen reader follows.
async function expectRanksInDocumentOrder(page, expectedFirstTitle) {
  const rows = getButton(page, /^\d+ .+ · /);
  await expect(rows.first()).toContainText(expectedFirstTitle);
  // The text of a typographic cover can precede the rank.
  const ranks = (await rows.allInnerTexts()).map(text =>
    Number(text.match(/^\d+$/m)),
  );
  expect(ranks).toEqual(ranks.map((_rank, index) => index + 1));
}

test('Rankings read in rank order after a rating and after a change of tab', async ({
  page,
}) => {
  await openApp(page, { history: 'sample' });
  await selectTab(page, 'Rankings');
  await expectRanksInDocumentOrder(page, 'overridden');

  await selectTab(page, 'Library');
  await pressButton(page, /Fables/);
  await rateTracks(page, { Moral: 10 });
  await selectTab(page, 'Rankings');
  await expectRanksInDocumentOrder(page, 'Fables');

  await selectTab(page, 'Songs');
  await expectRanksInDocumentOrder(page, '10.0');
});
