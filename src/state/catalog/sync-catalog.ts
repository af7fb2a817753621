import { indexById } from '../../domain/catalog/catalog';
import {
  parseIngredients,
  parseRecipes,
  parseRecordArray,
  removeDuplicateIds,
} from '../../domain/catalog/parse-records';
import { formatItemCount, formatList } from '../../domain/text/format-text';
import type { CatalogServerPort, DownloadFailure, DownloadResult } from '../../ports/catalog';
import type { AppContext } from '../app-context';
import { showToast } from '../toast';
import { yieldToEventLoop } from '../yield-to-event-loop';
import { installCatalog } from './install-catalog';

type SyncFailure = DownloadFailure | 'unreadable';
type ParsedFile<Item> =
  { items: Item[]; etag: string | null; skippedCount: number } | { failure: SyncFailure };

const RECORDS_PER_SLICE = 25;
/** 25 MB can hold millions of tiny invalid records, which would take many minutes to skip. */
const MAX_RECORD_COUNT = 50_000;

const MESSAGES_BY_FAILURE: Record<SyncFailure, string> = {
  unreachable: 'there is no connection',
  timeout: 'the server took too long',
  'server-error': 'the server had a problem',
  'too-large': 'the download is too large',
  unreadable: 'the download is damaged',
};

async function parseDownload<Item extends { id: string }>(
  download: Exclude<DownloadResult, { status: 'not-modified' }>,
  parseRecords: (records: unknown[]) => Item[],
): Promise<ParsedFile<Item>> {
  if (download.status === 'failed') return { failure: download.reason };

  const records = parseRecordArray(download.body);
  if (records.length > MAX_RECORD_COUNT) return { failure: 'too-large' };
  const validItems: Item[] = [];
  for (let offset = 0; offset < records.length; offset += RECORDS_PER_SLICE) {
    await yieldToEventLoop();
    validItems.push(...parseRecords(records.slice(offset, offset + RECORDS_PER_SLICE)));
  }
  const items = removeDuplicateIds(validItems);
  if (items.length === 0) return { failure: 'unreadable' };
  return { items, etag: download.etag, skippedCount: records.length - items.length };
}

function reportSkippedRecords(app: AppContext, countsByNoun: Record<string, number>): void {
  const countTexts = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatItemCount(count, noun));
  if (countTexts.length > 0) {
    showToast(app, `Recipes updated. ${formatList(countTexts)} couldn’t be read.`);
  }
}

/** Replaces both files or neither, because recipes refer to the dictionary. */
async function updateRecords(
  app: AppContext,
  server: CatalogServerPort,
): Promise<SyncFailure | null> {
  const { catalog, etags } = app.stores.catalog.getState();
  const ingredientDownload = await server.downloadFile('ingredients.json', etags.ingredients);
  const ingredientFile =
    ingredientDownload.status === 'not-modified'
      ? { items: catalog.ingredients, etag: etags.ingredients, skippedCount: 0 }
      : await parseDownload(ingredientDownload, (records) =>
          parseIngredients(records, catalog.ingredientsById),
        );
  if ('failure' in ingredientFile) return ingredientFile.failure;

  // Recipes derive allergens from the dictionary, so a changed one requires their records again.
  const recipeEtag = ingredientDownload.status === 'not-modified' ? etags.recipes : null;
  const recipeDownload = await server.downloadFile('catalog.json', recipeEtag);
  if (recipeDownload.status === 'not-modified') return null;

  // Entries are never dropped, because the pantry and the shopping list store their ids.
  const ingredientsById = indexById([...catalog.ingredients, ...ingredientFile.items]);
  const nutrientTable = await app.ports.bundledCatalog.loadNutrientTable();
  const recipeFile = await parseDownload(recipeDownload, (records) =>
    parseRecipes(records, { ingredientsById, nutrientTable }),
  );
  if ('failure' in recipeFile) return recipeFile.failure;

  reportSkippedRecords(app, {
    recipe: recipeFile.skippedCount,
    ingredient: ingredientFile.skippedCount,
  });
  const entry = {
    recipes: recipeFile.items,
    ingredients: [...ingredientsById.values()],
    etags: { recipes: recipeFile.etag, ingredients: ingredientFile.etag },
    bundledRevision: app.ports.bundledCatalog.revision,
  };
  await installCatalog(app, entry, catalog.recipes);
  return null;
}

async function downloadPictures(app: AppContext): Promise<void> {
  const { recipes } = app.stores.catalog.getState().catalog;
  const urls = new Set([
    ...recipes.map((recipe) => recipe.thumbnailUrl),
    ...recipes.map((recipe) => recipe.photoUrl),
  ]);
  await app.ports.pictures.downloadMissing([...urls]);
  app.stores.catalog.setState((state) => ({ pictureRevision: state.pictureRevision + 1 }));
}

/** Any failure keeps the current catalog and shows one toast. */
export async function syncCatalog(app: AppContext): Promise<void> {
  const { catalogServer } = app.ports;
  if (!catalogServer) return;

  const failure = await updateRecords(app, catalogServer);
  if (failure) {
    showToast(
      app,
      `Couldn’t update recipes: ${MESSAGES_BY_FAILURE[failure]}. Using saved recipes.`,
    );
    return;
  }
  await downloadPictures(app);
}
