import Mic from '@lucide/icons/icons/mic';
import MicOff from '@lucide/icons/icons/mic-off';
import Volume from '@lucide/icons/icons/volume-2';
import VolumeOff from '@lucide/icons/icons/volume-x';
import X from '@lucide/icons/icons/x';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { updateSettings, useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { IconButton } from '../../ui/button';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import type { VoiceControl } from './use-hands-free';

type CookModeHeaderProps = {
  title: string;
  planIndex: number;
  stepCount: number;
  voice: VoiceControl;
};

export function CookModeHeader({ title, planIndex, stepCount, voice }: CookModeHeaderProps) {
  const app = useApp();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { readsStepsAloud } = useSettings();

  return (
    <Column gap="sm" style={styles.header}>
      <Row gap="xs">
        <IconButton icon={X} label="Close Cook Mode" onPress={navigation.goBack} />
        <Heading
          level={1}
          variant="bodyStrong"
          style={[LAYOUT_STYLES.fill, LAYOUT_STYLES.centerText]}
        >
          {title}
        </Heading>
        {voice.isAvailable && (
          <IconButton
            role="switch"
            label="Voice control"
            aria-checked={voice.isListening}
            icon={voice.isListening ? Mic : MicOff}
            color={voice.isListening ? 'accent' : 'text'}
            onPress={() => voice.setIsListening(!voice.isListening)}
          />
        )}
        <IconButton
          role="switch"
          label="Read aloud"
          aria-checked={readsStepsAloud}
          icon={readsStepsAloud ? Volume : VolumeOff}
          color={readsStepsAloud ? 'accent' : 'text'}
          onPress={() => updateSettings(app, { readsStepsAloud: !readsStepsAloud })}
        />
      </Row>
      <View aria-hidden style={styles.progress}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= planIndex ? colors.accent : colors.line },
            ]}
          />
        ))}
      </View>
      {voice.isListening && (
        <Text variant="caption" color="muted" style={LAYOUT_STYLES.centerText}>
          Say “next”, “back”, “repeat”, “pause” or “resume”.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  progress: { flexDirection: 'row', gap: 3, paddingHorizontal: SPACING.md },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill },
});
