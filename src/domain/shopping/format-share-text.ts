import type { UnitSystem } from '../amounts/units';
import { formatLine, isLineChecked } from './list-line';
import type { ListSection } from './list-sections';

/** Each section is its title and then lines such as "- [x] 2 cups broccoli". */
export function formatShareText(sections: readonly ListSection[], unitSystem: UnitSystem): string {
  const sectionTexts = sections.map(({ title, lines }) => {
    const lineTexts = lines.map(
      (line) => `- [${isLineChecked(line) ? 'x' : ' '}] ${formatLine(line, unitSystem).text}`,
    );
    return [title, ...lineTexts].join('\n');
  });
  return sectionTexts.join('\n\n');
}
