import { DEFAULT_TIME_ZONE, labelKey, rowLetters } from '@battigia/rules';
import { beachSceneSvg } from '@battigia/theme';
import sharp from 'sharp';
import { NEWCOMER } from './beaches.js';
import { demoId } from './chance.js';
import { detailsOf } from './details.js';
import { staffOf } from './people.js';
import { seasonAround } from './season.js';
import { subscriptionRows } from './subscribers.js';

const PHOTO_WIDTH = 1200;

/** The columns that hold umbrellas: one is skipped between two blocks, as the walkway. */
function umbrellaColumns(blocks) {
  const walkwaysToTheLeft = blocks.flatMap((size, block) => Array(size).fill(block));
  return walkwaysToTheLeft.map((walkways, index) => index + walkways + 1);
}

function spotRows(establishmentId, { blocks, rowPrices, loungers = 2, deskOnly, runningNumbers }) {
  const columns = umbrellaColumns(blocks);
  return rowPrices.flatMap((euros, rowIndex) =>
    columns.map((col, index) => {
      const row = rowIndex + 1;
      const label = runningNumbers
        ? String(rowIndex * columns.length + index + 1)
        : `${rowLetters(row)}${index + 1}`;
      return {
        id: demoId(`${establishmentId} ${label}`),
        establishmentId,
        label,
        labelKey: labelKey(label),
        row,
        col,
        loungers,
        dayPriceCents: Math.round(euros * 100),
        soldOnline: !deskOnly?.test(label),
      };
    }),
  );
}

async function photoRow(establishmentId, scene, createdAt) {
  const bytes = await sharp(Buffer.from(beachSceneSvg(scene)))
    .resize(PHOTO_WIDTH)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return { id: demoId(scene), establishmentId, contentType: 'image/jpeg', bytes, createdAt };
}

/** An establishment with its photos, staff, plan and subscribers, by table. */
export async function establishmentRows(beach, { today, createdAt }) {
  const { key, name, place, plan, scenes } = beach;
  const id = demoId(key);
  const photos = await Promise.all(scenes.map((scene) => photoRow(id, String(scene), createdAt)));
  const spots = spotRows(id, plan);
  const establishment = {
    id,
    name,
    ...place,
    ...detailsOf(key),
    ...seasonAround(today, beach),
    timeZone: DEFAULT_TIME_ZONE,
    photos: photos.map((photo) => photo.id),
    ...(beach !== NEWCOMER && { active: true, payoutAccount: `pro_${key}`, approvedAt: createdAt }),
    createdAt,
  };
  return {
    establishments: [establishment],
    photos,
    managerRoles: Object.entries(staffOf(beach)).map(([role, person]) => ({
      userId: person.id,
      establishmentId: id,
      role,
    })),
    spots,
    subscriptions: subscriptionRows(beach, { establishment, spots, today }),
  };
}
