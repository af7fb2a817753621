import type { Track } from '../../domain/together/timeline';
import { Card, Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';

type DishStepsProps = { title: string; tracks: Track[]; field: 'prepTexts' | 'finishTexts' };

/** The recipe steps that lie outside the timeline. Renders nothing if no dish has any. */
export function DishSteps({ title, tracks, field }: DishStepsProps) {
  const tracksWithSteps = tracks.filter((track) => track[field].length > 0);
  if (tracksWithSteps.length === 0) return null;

  return (
    <Column role="group" aria-label={title} gap="sm">
      <Heading>{title}</Heading>
      {tracksWithSteps.map((track, trackIndex) => (
        <Card key={trackIndex} gap="sm">
          <Text variant="bodyStrong">{track.name}</Text>
          {track[field].map((text, stepIndex) => (
            <Text key={stepIndex}>{text}</Text>
          ))}
        </Card>
      ))}
    </Column>
  );
}
