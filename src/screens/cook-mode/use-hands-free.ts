import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { VoiceCommand } from '../../domain/cooking/voice-command';
import { formatAttentionMessages } from '../../domain/timers/format-timer-status';
import { createVoiceController } from '../../state/cooking/create-voice-controller';
import { useSettings } from '../../state/settings';
import { useTimers } from '../../state/timers/use-timers';
import { useApp } from '../../state/use-app';

export type VoiceControl = {
  isAvailable: boolean;
  isListening: boolean;
  setIsListening(isListening: boolean): void;
};

type CommandHandlers = Record<Exclude<VoiceCommand, 'repeat'>, () => void>;

/** Reads `stepText` and timer prompts aloud, and runs voice commands once listening is on. */
export function useHandsFree(stepText: string, handlers: CommandHandlers): VoiceControl {
  const app = useApp();
  // A screen can open over Cook Mode, which must then neither speak nor listen.
  const isFocused = useIsFocused();
  const readsStepsAloud = useSettings().readsStepsAloud && isFocused;
  const timers = useTimers();
  const [voiceController] = useState(() => createVoiceController(app));
  const [isAvailable, setIsAvailable] = useState(false);
  const [isListening, setIsListening] = useState(false);
  const knownPromptsRef = useRef<string[]>([]);

  useEffect(() => {
    void app.ports.speechRecognition?.isAvailable().then(setIsAvailable);
  }, [app]);

  useEffect(() => {
    if (!readsStepsAloud) return;
    void voiceController.speakText(stepText);
    return () => app.ports.speech.stop();
  }, [app, voiceController, readsStepsAloud, stepText]);

  useEffect(() => {
    const prompts = formatAttentionMessages(timers);
    const newPrompts = prompts.filter((prompt) => !knownPromptsRef.current.includes(prompt));
    knownPromptsRef.current = prompts;
    if (readsStepsAloud && newPrompts.length > 0)
      void voiceController.speakText(newPrompts.join(' '));
  }, [voiceController, readsStepsAloud, timers]);

  const runCommand = useEffectEvent((command: VoiceCommand) => {
    if (command === 'repeat') void voiceController.speakText(stepText);
    else handlers[command]();
  });

  useEffect(() => {
    if (!isListening || !isFocused) return;
    return voiceController.listenForCommands(
      (command) => runCommand(command),
      () => setIsListening(false),
    );
  }, [voiceController, isListening, isFocused]);

  return { isAvailable, isListening, setIsListening };
}
