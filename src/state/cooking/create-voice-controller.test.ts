import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { createFakePorts } from '../../../test/support/fake-ports';
import { createFakeSpeechRecognition } from '../../../test/support/fake-speech-recognition';
import { createVoiceController } from './create-voice-controller';

function startVoiceController() {
  jest.useFakeTimers();
  const recognition = createFakeSpeechRecognition();
  const app = createTestApp({ ports: createFakePorts({ speechRecognition: recognition }) });
  const voiceController = createVoiceController(app);
  const commands = [];
  voiceController.listenForCommands((command) => commands.push(command), jest.fn());
  return { app, voiceController, commands, listener: recognition.listener };
}

test.each([
  ['Next', ['next']],
  ['Go back.', ['back']],
  ['repeat that please', ['repeat']],
  ['Pause the timer', ['pause']],
  ['RESUME', ['resume']],
  ['I’ll be right back', []],
  ['', []],
])('the transcript %p runs %j', (transcript, expected) => {
  const { commands, listener } = startVoiceController();

  listener.onTranscript(transcript);

  expect(commands).toEqual(expected);
});

test('a command heard while the app speaks is ignored', () => {
  const { voiceController, commands, listener } = startVoiceController();

  void voiceController.speakText('Slide the basket back in.');
  listener.onTranscript('back');

  expect(commands).toEqual([]);
});

test.each([
  [500, []],
  [1000, ['back']],
])('a command %i ms after the speech runs %j', async (delayMs, expected) => {
  const { voiceController, commands, listener } = startVoiceController();
  await voiceController.speakText('Slide the basket back in.');

  jest.advanceTimersByTime(delayMs);
  listener.onTranscript('back');

  expect(commands).toEqual(expected);
});

test('abbreviations are spoken as words', async () => {
  const { app, voiceController } = startVoiceController();

  await voiceController.speakText('Toss 1½ lb wings with ½ tsp salt and cook at 400 °F (205 °C).');

  expect(app.ports.speech.speak).toHaveBeenCalledWith(
    'Toss 1½ pounds wings with ½ teaspoon salt and cook at 400 degrees.',
  );
});

test('a denied microphone is explained', () => {
  const { app, listener } = startVoiceController();

  listener.onFailure('denied');

  expect(getToastMessage(app)).toContain('needs the microphone');
});
