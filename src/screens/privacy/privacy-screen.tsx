import { Screen, ScreenScroll } from '../../containers/screen';
import { Card, Column, Divider } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { type LegalSection, PRIVACY_POLICY, TERMS_OF_USE } from './legal-text';

function Sections({ sections, headingLevel }: { sections: LegalSection[]; headingLevel: 2 | 3 }) {
  return sections.map(({ title, paragraphs }) => (
    <Column key={title} gap="sm">
      <Heading level={headingLevel}>{title}</Heading>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Column>
  ));
}

export function PrivacyScreen() {
  return (
    <Screen title="Privacy" hasBackButton>
      {/* It holds no control, so it needs focus itself for a keyboard to scroll it. */}
      <ScreenScroll tabIndex={0}>
        <Card gap="xs">
          <Heading>We collect nothing</Heading>
          <Text color="muted">
            Air Fryer Recipe has no accounts, ads, analytics, crash reports or tracking.
          </Text>
        </Card>
        <Sections sections={PRIVACY_POLICY} headingLevel={2} />
        <Divider />
        <Heading variant="title">Terms of use</Heading>
        <Sections sections={TERMS_OF_USE} headingLevel={3} />
      </ScreenScroll>
    </Screen>
  );
}
