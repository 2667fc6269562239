import { COUNTRIES } from '../../src/domain/countries';
import { type FeedFile, parseFeedFile } from './feed-file';
import type { FeedStation } from './feed-station';
import {
  COORDINATE_FORMAT,
  createEnumFormat,
  type FieldFormat,
  FieldReader,
  ID_FORMAT,
  PRICE_FORMAT,
} from './field-reader';
import { formatCompanyName } from './station-name';
import { getText, readXmlRecords } from './xml-records';

type StationsById = Map<number, FeedStation>;

const FUEL_TYPE_FORMAT = createEnumFormat(COUNTRIES.MX.fuelTypes);
const NAME_FORMAT: FieldFormat<string> = {
  description: 'a name',
  parse: (text) => formatCompanyName(text) || undefined,
};

/** The stations that appear in both files. */
export async function readMexicanFeed(placesFile: FeedFile, pricesFile: FeedFile): Promise<FeedStation[]> {
  const stationsById = await parseFeedFile(placesFile, readPlaces);
  await parseFeedFile(pricesFile, (text) => addPrices(text, stationsById));
  return [...stationsById.values()].filter((station) => station.prices.length > 0);
}

async function readPlaces(text: AsyncIterable<string>): Promise<StationsById> {
  const stationsById: StationsById = new Map();
  const reader = new FieldReader();
  await readXmlRecords(text, 'places', (place) => {
    const { attributes, line } = place;
    const id = reader.readField('place_id', attributes.place_id ?? '', ID_FORMAT, line);
    const name = reader.readField('<name>', getText(place, 'name'), NAME_FORMAT, line);
    const longitude = reader.readField('<x>', getText(place, 'location', 'x'), COORDINATE_FORMAT, line);
    const latitude = reader.readField('<y>', getText(place, 'location', 'y'), COORDINATE_FORMAT, line);
    if (id === null || name === null || latitude === null || longitude === null) return;
    stationsById.set(id, { id, name, position: { latitude, longitude }, prices: [] });
  });
  reader.checkMalformedCounts();
  return stationsById;
}

/** One station's prices are spread over several `<place>` elements. */
async function addPrices(text: AsyncIterable<string>, stationsById: StationsById): Promise<void> {
  const reader = new FieldReader();
  await readXmlRecords(text, 'places', (place) => {
    const id = reader.readField('place_id', place.attributes.place_id ?? '', ID_FORMAT, place.line);
    for (const price of place.children.filter((child) => child.name === 'gas_price')) {
      const fuelType = reader.readField('type', price.attributes.type ?? '', FUEL_TYPE_FORMAT, price.line);
      const pricePerLitre = reader.readField('<gas_price>', price.text, PRICE_FORMAT, price.line);
      if (id === null || fuelType === null || pricePerLitre === null) continue;
      stationsById.get(id)?.prices.push({ fuelType, pricePerLitre, date: null });
    }
  });
  reader.checkMalformedCounts();
}
