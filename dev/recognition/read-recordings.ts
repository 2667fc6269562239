import { type } from 'arktype';
import { COUNTRIES, COUNTRY_CODES } from '../../src/domain/countries';
import type { Offer } from '../../src/domain/offer';
import { CORE_SOURCE_PATH, runProgram } from '../kotlin/program';

const STACKED_LINE_WIDTH_PX = 1000;
const STACKED_LINE_HEIGHT_PX = 50;

const pixel = type('-100000 <= number <= 100000');

const frameSchema = type({
  ms: 'number.safe',
  lines: 'string[]',
  'boxes?': type([pixel, pixel, pixel, pixel]).array(),
}).narrow(
  ({ lines, boxes }, context) =>
    !boxes ||
    boxes.length === lines.length ||
    context.reject({ expected: `a frame with ${lines.length} boxes`, actual: `${boxes.length}` }),
);

export const recordingSchema = type({
  country: type.enumerated(...COUNTRY_CODES),
  frames: frameSchema.array(),
});

/** Consecutive frames of one screen, as text recognition returned them. */
export type Recording = typeof recordingSchema.infer;

interface RecordingResult {
  offers: Offer[];
  unreadable: boolean;
}

/** Feeds each recording to a new Kotlin card reader and tracker. */
export async function readRecordings(recordings: readonly Recording[]): Promise<RecordingResult[]> {
  const output = await runProgram(
    {
      sourcePaths: [CORE_SOURCE_PATH, 'dev/recognition/kotlin'],
      mainClass: 'app.rinde.offerreader.recognition.ReadRecordingsKt',
    },
    recordings
      .flatMap(encodeRecording)
      .map((fields) => `${fields.join('\t')}\n`)
      .join(''),
  );
  return output
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

/** Tab-separated records, because the JDK has no JSON parser. */
function encodeRecording({ country, frames }: Recording): (string | number)[][] {
  const { min, max } = COUNTRIES[country].plausibleFarePesos;
  return [
    [min, max, frames.length],
    ...frames.flatMap(({ ms, lines, boxes }) => [
      [Math.round(ms), lines.length],
      ...lines.map((text, index) => [
        ...(boxes?.[index] ?? getStackedBox(index)).map(Math.round),
        text.replace(/\s/g, ' '),
      ]),
    ]),
  ];
}

function getStackedBox(index: number): number[] {
  return [0, index * STACKED_LINE_HEIGHT_PX, STACKED_LINE_WIDTH_PX, (index + 1) * STACKED_LINE_HEIGHT_PX];
}
