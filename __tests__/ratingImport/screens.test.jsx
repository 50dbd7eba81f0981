import { act, screen } from '@testing-library/react-native';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { createApp, getScores, importText } from './support/importHarness';

const OFFER_NAME = /Rated music before/;

let app;
beforeEach(async () => {
  app = await createApp();
  await renderApp(app);
});

it('is offered after the first scan, and asks for the columns of an unknown layout', async () => {
  app.services.fileSystem.queuePickedFile({
    name: 'platten.csv',
    text: 'Wer;Platte;Punkte;Regal\nMara Venn;Tin Orchard (Live);8;A\nAsh;Flue;7;B',
  });
  await pressButton(OFFER_NAME);
  await pressButton('Choose a file');
  expect(
    await screen.findByRole('button', { name: 'Continue' }),
  ).toBeDisabled();
  for (const [heading, label] of [
    [/^Wer/, 'Artist'],
    [/^Platte/, 'Album'],
    [/^Punkte/, 'Rating'],
  ]) {
    await pressButton(heading);
    await pressByRole('radio', label);
  }
  await screen.findByRole('button', { name: 'Continue', disabled: false });
  await pressButton('Continue');
  expect(
    screen.getByText(
      'Read: Wer as Artist, Platte as Album, Punkte as Rating Not imported: Regal',
    ),
  ).toBeOnTheScreen();

  await pressByRole('radio', 'Ambiguous 1');
  await pressButton(/similar name/);
  await pressButton(/Keep it without files/);
  await screen.findByText('2 albums not on this device');
  await pressButton('Apply import');
  await pressButton('Done');
  expect(getScores(app)).toEqual([null, 8, 7]);
  expect(screen.queryByRole('button', { name: OFFER_NAME })).toBeNull();
});

it('stays offered on empty Rankings after the first offer is declined', async () => {
  await pressButton('Hide this offer');
  expect(screen.queryByRole('button', { name: OFFER_NAME })).toBeNull();
  await pressByRole('tab', 'Rankings');
  await pressButton('Import ratings');
  expect(
    screen.getByRole('button', { name: 'Choose a file' }),
  ).toBeOnTheScreen();
});

it.each([
  ['Tin Orchard', true],
  ['Flue', false],
])(
  'offers the computed score of %s only if files list its tracks',
  async (title, isOffered) => {
    await act(() =>
      importText(
        app,
        ['', 'First Frost', 'Hallway', 'Glass Road'].reduce(
          (text, track) => `${text}\nMara Venn,${title},${track},8`,
          'Artist,Album,Track,Rating',
        ),
      ),
    );
    await pressByRole('tab', 'Rankings');
    await pressButton(new RegExp(title));
    await screen.findByText('Glass Road');
    expect(screen.queryByText('Every track is rated') !== null).toBe(isOffered);
  },
);

it('closes with Back from edited columns that yield no entries', async () => {
  app.services.fileSystem.queuePickedFile({
    name: 'ratings.csv',
    text: 'Artist,Album,Rating\nAsh,Flue,7',
  });
  for (const name of [OFFER_NAME, 'Choose a file', /^Columns/, /^Rating/]) {
    await pressButton(name);
  }
  await pressByRole('radio', 'Not imported');
  await screen.findByRole('button', { name: 'Continue', busy: false });
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Tin Orchard/ })).toBeOnTheScreen();
});
