import { act, screen } from '@testing-library/react-native';

import { createFakePorts } from '../support/fake-ports';
import { createFakeSpeechRecognition } from '../support/fake-speech-recognition';
import { PRO_STORES } from '../support/serialize-stores';
import { pressControl, renderApp } from './render-app';

function renderCookMode() {
  const ports = createFakePorts({ speechRecognition: createFakeSpeechRecognition() });
  return renderApp('recipe/r-101/cook', { ports, stores: PRO_STORES });
}

test('Recipe Detail scales its ingredients', async () => {
  await renderApp('recipe/r-101');

  await pressControl('button', 'More servings');

  expect(screen.getByText('1½ lb')).toBeOnTheScreen();
});

test('without exact alarms, a timer offers the system setting', async () => {
  const ports = createFakePorts();
  ports.alerts.permission = 'possibly-late';
  await renderApp('recipe/r-101/steps', { ports });

  await pressControl('button', 'Start 22:00');
  await pressControl('button', 'Allow');

  expect(ports.alerts.openSettings).toHaveBeenCalledWith('possibly-late');
});

test('opening a notification shows the timers', async () => {
  const ports = await renderApp('recipe/r-101/steps');
  await pressControl('button', 'Start 22:00');

  act(() => ports.alerts.emitOpen());

  expect(await screen.findByRole('button', { name: 'Restart timer' })).toBeOnTheScreen();
});

test('Settings leads to My fryer', async () => {
  await renderApp('settings');

  await pressControl('button', /My fryer/);
  await pressControl('radio', 'Two drawers');

  expect(screen.getByLabelText('Size of each drawer')).toBeOnTheScreen();
});

describe('Cook Mode', () => {
  test('holds the wake lock until it closes', async () => {
    const ports = await renderCookMode();
    const releaseLock = ports.wakeLock.acquire.mock.results[0].value;
    expect(releaseLock).not.toHaveBeenCalled();

    await pressControl('button', 'Close Cook Mode');

    expect(releaseLock).toHaveBeenCalled();
  });

  test('does not listen until asked', async () => {
    expect((await renderCookMode()).speechRecognition.listener).toBeNull();
  });

  test('advances on "next"', async () => {
    const ports = await renderCookMode();
    await pressControl('switch', 'Voice control');

    act(() => ports.speechRecognition.listener.onTranscript('next'));

    expect(screen.getByRole('heading', { name: /Step 2 of/ })).toBeOnTheScreen();
  });

  test('reads each step aloud once asked', async () => {
    const ports = await renderCookMode();

    await pressControl('switch', 'Read aloud');
    await pressControl('button', 'Next step');

    expect(ports.speech.speak).toHaveBeenLastCalledWith(
      expect.stringContaining('1 pound chicken wings'),
    );
  });
});
