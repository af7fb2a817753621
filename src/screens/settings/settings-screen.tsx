import CookingPot from '@lucide/icons/icons/cooking-pot';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import type { ReactNode } from 'react';

import { Screen, ScreenScroll } from '../../containers/screen';
import { formatFryerSize } from '../../domain/fryer/fryer-profile';
import { switchUnitSystem } from '../../domain/settings';
import { useAppNavigation } from '../../navigation/routes';
import { resetDeckHistory } from '../../state/discovery/deck-actions';
import { updateSettings, useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { RadioChips } from '../../ui/chip-group';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/link-row';
import { ServingsStepper } from '../../ui/servings-stepper';
import { Heading, Text } from '../../ui/text';
import { BackupSection } from './backup-section';
import { Credits } from './credits';
import { DietSection } from './diet-section';
import { PurchasesSection } from './purchases-section';

const UNIT_OPTIONS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
] as const;

const TEMPERATURE_OPTIONS = [
  { value: 'F', label: '°F' },
  { value: 'C', label: '°C' },
] as const;

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="md">
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

export function SettingsScreen() {
  const app = useApp();
  const navigation = useAppNavigation();
  const settings = useSettings();

  return (
    <Screen title="Settings" hasBackButton>
      <ScreenScroll>
        <Column gap="xxl">
          <Section title="Kitchen">
            <LinkRow
              icon={CookingPot}
              label="My fryer"
              detail={`${formatFryerSize(settings.fryer)} · sets batches and timers`}
              onPress={() => navigation.navigate('MyFryer')}
            />
            <RadioChips
              label="Units"
              options={UNIT_OPTIONS}
              value={settings.units}
              onChange={(units) => updateSettings(app, switchUnitSystem(settings, units))}
            />
            <RadioChips
              label="Temperature shown first"
              options={TEMPERATURE_OPTIONS}
              value={settings.tempFirst}
              onChange={(tempFirst) => updateSettings(app, { tempFirst })}
            />
            <Row wraps style={LAYOUT_STYLES.spaceBetween}>
              <Text variant="captionStrong" color="muted">
                Household size
              </Text>
              <ServingsStepper
                nouns={['person', 'people']}
                value={settings.householdSize}
                onChange={(householdSize) => updateSettings(app, { householdSize })}
              />
            </Row>
          </Section>
          <Section title="Suggestions">
            <DietSection />
            <Button
              icon={RotateCcw}
              label={'Reset "For You" history'}
              onPress={() => resetDeckHistory(app)}
            />
          </Section>
          <Section title="Pro">
            <PurchasesSection />
          </Section>
          <Section title="Your data">
            <BackupSection />
            <LinkRow
              icon={ShieldCheck}
              label="Privacy and terms"
              detail="No account, and nothing collected"
              onPress={() => navigation.navigate('Privacy')}
            />
          </Section>
          <Section title="Credits">
            <Credits />
          </Section>
        </Column>
      </ScreenScroll>
    </Screen>
  );
}
