import { parseArgs } from 'node:util';
import { formatNames } from './description/fields';
import { NAMES_BY_FIELD } from './description/schema';
import { writeContactSheets } from './files/contact-sheets';
import { updatePictures } from './update-pictures';

const { values: flags, positionals: selectors } = parseArgs({
  allowPositionals: true,
  options: {
    cookbook: { type: 'string', default: 'cookbook' },
    force: { type: 'boolean', default: false },
    list: { type: 'boolean', default: false },
    sheet: { type: 'string' },
  },
});

if (flags.list) {
  for (const [field, registry] of Object.entries(NAMES_BY_FIELD))
    console.log(`${field}:\n  ${formatNames(registry)}`);
} else {
  const logWrittenFile = (filePath: string) => console.log(`Wrote ${filePath}`);
  const { picturePaths, errors } = await updatePictures({
    cookbookDirectory: flags.cookbook,
    selectors,
    isForced: flags.force,
    onRendered: logWrittenFile,
  });
  if (flags.sheet) (await writeContactSheets(picturePaths, flags.sheet)).forEach(logWrittenFile);
  for (const error of errors) console.error(error);
  console.log(`Current pictures: ${picturePaths.length}. Errors: ${errors.length}.`);
  if (errors.length > 0) process.exitCode = 1;
}
