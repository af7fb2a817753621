import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { VoiceCommand } from '../../domain/cooking/voice-command';
import { formatAttentionMessages } from '../../domain/timers/format-timer-status';
import { createHandsFree } from '../../state/cooking/create-hands-free';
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
  const [handsFree] = useState(() => createHandsFree(app));
  const [isAvailable, setIsAvailable] = useState(false);
  const [isListening, setIsListening] = useState(false);
  const knownPromptsRef = useRef<string[]>([]);

  useEffect(() => {
    void app.ports.speechRecognition?.isAvailable().then(setIsAvailable);
  }, [app]);

  useEffect(() => {
    if (!readsStepsAloud) return;
    void handsFree.speakText(stepText);
    return () => app.ports.speech.stop();
  }, [app, handsFree, readsStepsAloud, stepText]);

  useEffect(() => {
    const prompts = formatAttentionMessages(timers);
    const newPrompts = prompts.filter((prompt) => !knownPromptsRef.current.includes(prompt));
    knownPromptsRef.current = prompts;
    if (readsStepsAloud && newPrompts.length > 0) void handsFree.speakText(newPrompts.join(' '));
  }, [handsFree, readsStepsAloud, timers]);

  const runCommand = useEffectEvent((command: VoiceCommand) => {
    if (command === 'repeat') void handsFree.speakText(stepText);
    else handlers[command]();
  });

  useEffect(() => {
    if (!isListening || !isFocused) return;
    return handsFree.listenForCommands(
      (command) => runCommand(command),
      () => setIsListening(false),
    );
  }, [handsFree, isListening, isFocused]);

  return { isAvailable, isListening, setIsListening };
}
