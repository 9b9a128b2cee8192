import { readdirSync } from 'node:fs';
import path from 'node:path';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, TextInput } from 'react-native';

import { buildSampleLibrary } from '@dev/scenarios/sampleLibrary';

import { fillField, flushUpdates, pressControl, renderApp } from './renderApp';
import { createTestContext, TEST_NOW } from './testContext';

const BOOK_PATH = 'book/to-the-lighthouse';

/** Each screen's deep link, followed by the buttons that lead on from there. */
const SCREEN_ROUTES = {
  Library: ['library'],
  Shelves: ['shelves'],
  Search: ['search'],
  Stats: ['stats'],
  Settings: ['settings'],
  AddBook: ['library', 'Add book'],
  BookDetail: [BOOK_PATH],
  EditBook: [BOOK_PATH, 'Edit'],
  LogSession: [BOOK_PATH, 'Log session'],
  EditQuote: [BOOK_PATH, 'Add quote'],
  YearlyReview: ['stats', /^Yearly review/],
  Paywall: ['paywall'],
  ImportCsv: ['settings', 'Import CSV'],
  FindCovers: ['settings', 'Find covers'],
  Export: ['settings', 'Export CSV'],
  Backup: ['settings', 'Backup'],
  Appearance: ['settings', /^Appearance/],
  Language: ['settings', /^Language/],
  Privacy: ['settings', 'Privacy statement'],
  Recovery: ['library'],
};

function listControls() {
  return screen.container.queryAll(
    ({ type, props }) =>
      type === 'TextInput' ||
      Boolean(props.accessible && (props.onClick ?? props.onAccessibilityAction)),
  );
}

/** Returns the props of each control that lacks an accessible name, or a role if it is not an input. */
function listDefectiveControls() {
  return listControls()
    .filter(({ type, props }) => {
      const hasRole = type === 'TextInput' || (props.role ?? props.accessibilityRole);
      return !hasRole || !(props['aria-label'] ?? props.accessibilityLabel);
    })
    .map(({ props: { children, ...props } }) => props);
}

async function openScreen(screenName) {
  const [deepLinkPath, ...buttonNames] = SCREEN_ROUTES[screenName];
  const context = await createTestContext(buildSampleLibrary(TEST_NOW, 24));
  if (screenName !== 'Paywall') context.billing.control.setValue('active');
  if (screenName === 'Recovery') context.sql.sqlite.pragma('user_version = 99');
  await renderApp(context, deepLinkPath);
  for (const buttonName of buttonNames) await pressControl(buttonName);
}

async function expectNamedControls() {
  await flushUpdates();
  expect(listControls()).not.toHaveLength(0);
  expect(listDefectiveControls()).toEqual([]);
}

describe('every control has a role and an accessible name', () => {
  it.each(Object.keys(SCREEN_ROUTES))('on %s', async (screenName) => {
    await openScreen(screenName);

    await expectNamedControls();
  });

  it.each([
    ['Library', 'Show as a list', 'button'],
    ['Library', /^Sort by/, 'button'],
    ['Shelves', 'New shelf', 'button'],
    ['Shelves', 'Options for Favourites', 'button'],
    ['Stats', 'Change goal', 'button'],
    ['AddBook', 'Search', 'radio'],
    ['BookDetail', /^Sessions/, 'tab'],
    ['BookDetail', 'Notes', 'tab'],
    ['BookDetail', 'Details', 'tab'],
    ['BookDetail', 'More actions', 'button'],
    ['EditBook', 'Add genre', 'button'],
    ['EditBook', 'Delete book', 'button'],
    ['LogSession', 'Manual', 'radio'],
    ['LogSession', 'Start timer', 'button'],
  ])('on %s after pressing %s', async (screenName, controlName, role) => {
    await openScreen(screenName);

    await pressControl(controlName, role);

    await expectNamedControls();
  });

  it('in search results', async () => {
    await openScreen('Search');

    await fillField('Search your library', 'the');

    await expectNamedControls();
  });

  it('in a Library selection', async () => {
    await openScreen('Library');

    await fireEvent(await screen.findByRole('button', { name: /^Middlemarch/ }), 'longPress');

    await expectNamedControls();
  });
});

describe('the accessible name check', () => {
  it('covers every screen', () => {
    const screenNames = readdirSync(path.join(__dirname, '../src/features'), {
      recursive: true,
    }).flatMap((filePath) => filePath.match(/screens.(\w+)Screen\.tsx$/)?.[1] ?? []);

    expect(Object.keys(SCREEN_ROUTES).sort()).toEqual(screenNames.sort());
  });

  it('detects controls without a name', async () => {
    await render(
      <Pressable role="button" onPress={jest.fn()}>
        <TextInput />
      </Pressable>,
    );

    expect(listDefectiveControls()).toHaveLength(2);
  });
});
