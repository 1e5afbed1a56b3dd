import {act, screen} from '@testing-library/react-native';
import {Text, TextInput} from 'react-native';
import {createDraft} from '../../../src/model/journal/journalEntry';
import {buildJournalEntry, DEFAULT_DATE} from '../../support/recordBuilders';
import {
  changeAppState,
  enterText,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';

const entry = buildJournalEntry({title: 'Secret title', body: 'Secret body'});

function renderLockedApp(authResult, journalDraft = []) {
  return renderApp({
    authResult,
    settings: {journalLock: true},
    records: {journalEntries: [entry], journalDraft},
  });
}

/** Returns a function that lists every text and input value rendered since this call, however briefly. */
function recordRenderedText() {
  const renderSpies = [Text, TextInput].map(component =>
    jest.spyOn(component.prototype, 'render').mockClear(),
  );
  return () =>
    renderSpies
      .flatMap(spy => spy.mock.results)
      .map(({value: {props}}) => props.value ?? props.children)
      .join();
}

function querySecretTexts() {
  const options = {includeHiddenElements: true};
  return [
    ...screen.queryAllByText(/Secret/, options),
    ...screen.queryAllByDisplayValue(/Secret/, options),
  ];
}

/** Keeps the next prompt open, and returns a function that closes it with a result. */
function holdNextPrompt(authenticator) {
  let resolvePrompt;
  jest.spyOn(authenticator, 'authenticate').mockImplementationOnce(
    () =>
      new Promise(resolve => {
        resolvePrompt = resolve;
      }),
  );
  return result => act(async () => resolvePrompt(result));
}

async function leaveAndReturn() {
  await changeAppState('background');
  await changeAppState('active');
}

it('never prompts while the lock is off', async () => {
  const {authenticator} = await renderApp({settings: {journalLock: false}});

  await openTab('journal');

  expect(authenticator.promptCount).toBe(0);
});

it('renders no journal text until the prompt is passed', async () => {
  const {authenticator} = await renderLockedApp('authenticated');
  const closePrompt = holdNextPrompt(authenticator);
  const getRenderedText = recordRenderedText();

  await openTab('journal');
  expect(getRenderedText()).not.toContain('Secret');
  await closePrompt('authenticated');

  expect(getRenderedText()).toContain('Secret body');
});

it.each([
  ['failed', /could not confirm that it is you/],
  ['unavailable', /Set up a passcode/],
])(
  'stays locked and says why when the prompt result is %s',
  async (authResult, message) => {
    await renderLockedApp(authResult);

    await openTab('journal');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(querySecretTexts()).toHaveLength(0);
  },
);

it('opens with Unlock after a cancelled prompt', async () => {
  const {authenticator} = await renderLockedApp('cancelled');
  await openTab('journal');
  authenticator.result = 'authenticated';

  await pressButton('Unlock');

  expect(screen.getByText('Secret body')).toBeOnTheScreen();
});

it.each([
  ['a new entry', null],
  ['an edited entry', entry],
])(
  'keeps the draft of %s locked when the editor is opened from Today',
  async (_description, draftEntry) => {
    await renderLockedApp('cancelled', [
      {...createDraft(draftEntry, DEFAULT_DATE), body: 'Secret draft'},
    ]);
    const getRenderedText = recordRenderedText();

    await pressButton('New journal entry');

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
    expect(getRenderedText()).not.toMatch(/Secret|Discard draft/);
  },
);

it('prompts once for the list and its editor', async () => {
  const {authenticator} = await renderLockedApp('authenticated');
  await openTab('journal');

  await pressButton(/Secret body/);
  await pressButton('Back');

  expect(authenticator.promptCount).toBe(1);
});

it('locks on leaving the journal', async () => {
  await renderLockedApp('authenticated');
  await openTab('journal');

  await openTab('today');

  expect(querySecretTexts()).toHaveLength(0);
});

it('locks the editor, its dialog and the list in the background', async () => {
  await renderLockedApp('authenticated');
  await openTab('journal');
  await pressButton(/Secret body/);
  await pressButton('Delete entry');

  await leaveAndReturn();

  expect(querySecretTexts()).toHaveLength(0);
  expect(screen.queryByText('Delete this entry?')).toBeNull();
});

it('stays locked when the prompt is passed after leaving the journal', async () => {
  const {authenticator} = await renderLockedApp('authenticated');
  const closePrompt = holdNextPrompt(authenticator);
  await openTab('journal');
  await openTab('today');

  await closePrompt('authenticated');

  expect(querySecretTexts()).toHaveLength(0);
});

it.each(['inactive', 'background'])(
  'neither relocks nor prompts again when the prompt makes the app %s',
  async status => {
    const {authenticator} = await renderLockedApp('authenticated');
    const closePrompt = holdNextPrompt(authenticator);
    await openTab('journal');

    await changeAppState(status);
    await closePrompt('authenticated');
    await changeAppState('active');

    expect(screen.getByText('Secret body')).toBeOnTheScreen();
    expect(authenticator.authenticate).toHaveBeenCalledTimes(1);
  },
);

it('does not prompt again when a cancelled prompt returns the app to the foreground', async () => {
  const {authenticator} = await renderLockedApp('cancelled');
  await openTab('journal');

  await leaveAndReturn();

  expect(authenticator.promptCount).toBe(1);
});

it('keeps typed text, unrendered, through the background, a cancelled prompt and a restart', async () => {
  const services = await renderLockedApp('authenticated');
  await pressButton('New journal entry');
  enterText('Entry text', 'Secret draft');

  const getRenderedText = recordRenderedText();
  services.authenticator.result = 'cancelled';
  await leaveAndReturn();
  await pressButton('Unlock');
  await restartApp(services);
  await pressButton('New journal entry');
  expect(getRenderedText()).not.toContain('Secret');
  services.authenticator.result = 'authenticated';
  await pressButton('Unlock');

  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(
    'Secret draft',
  );
});

it('keeps typed text through the lock when the draft cannot be stored', async () => {
  const {driver} = await renderLockedApp('authenticated');
  await pressButton('New journal entry');
  enterText('Entry text', 'Secret draft');
  driver.failsWrites = true;

  await leaveAndReturn();
  await pressButton('Unlock');

  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(
    'Secret draft',
  );
});
