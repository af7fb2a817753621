import Info from '@lucide/icons/icons/info';
import ListChecks from '@lucide/icons/icons/list-checks';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';

import { formatFryerSize } from '../../domain/fryer/fryer-profile';
import { formatCountdown, formatMinutes } from '../../domain/text/format-duration';
import type { Timeline } from '../../domain/together/timeline';
import { useAppNavigation } from '../../navigation/routes';
import { useSettings } from '../../state/settings';
import { FryerPanel } from '../../ui/fryer-panel';
import { IconText } from '../../ui/icon';
import { Card, Column, Divider, LAYOUT_STYLES, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/link-row';
import { Heading, Text } from '../../ui/text';
import { DishSteps } from './dish-steps';
import { MomentRow } from './moment-row';
import { TrackList } from './track-list';

function SummaryPanel({ timeline }: { timeline: Timeline }) {
  const hasPrep = timeline.tracks.some((track) => track.prepTexts.length > 0);
  return (
    <FryerPanel role="group" aria-label="Summary">
      <Row wraps style={LAYOUT_STYLES.spaceBetween}>
        <Text variant="figure" color="accent">
          {formatMinutes(Math.ceil(timeline.durationSec / 60))}
        </Text>
        <Text variant="bodyStrong">{timeline.title}</Text>
      </Row>
      <TrackList timeline={timeline} />
      {(hasPrep || timeline.notes.length > 0) && <Divider />}
      {timeline.notes.map((note) => (
        <IconText key={note} icon={Info}>
          {note}
        </IconText>
      ))}
      {hasPrep && <IconText icon={ListChecks}>Do the prep below before you start.</IconText>}
    </FryerPanel>
  );
}

export function TimelinePreview({ timeline }: { timeline: Timeline }) {
  const navigation = useAppNavigation();
  const { fryer } = useSettings();
  return (
    <>
      <SummaryPanel timeline={timeline} />
      <LinkRow
        icon={SlidersHorizontal}
        label="My fryer"
        detail={`Planned for ${formatFryerSize(fryer)}`}
        onPress={() => navigation.navigate('MyFryer')}
      />
      <DishSteps title="Before you start" tracks={timeline.tracks} field="prepTexts" />
      <Column gap="sm">
        <Heading>Timeline</Heading>
        <Card role="list" aria-label="Timeline" gap="md">
          {timeline.moments.map((moment) => (
            <MomentRow
              key={moment.atSec}
              moment={moment}
              time={
                <Text variant="bodyStrong" color="accent">
                  {formatCountdown(moment.atSec)}
                </Text>
              }
            />
          ))}
        </Card>
      </Column>
      <DishSteps title="To finish" tracks={timeline.tracks} field="finishTexts" />
    </>
  );
}
