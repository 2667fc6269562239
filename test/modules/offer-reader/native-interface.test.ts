// No compiler sees both sides of the bridge, and none sees the Android shell, so these tests read the sources.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { BUBBLE_SIGNAL_CODES, CAPTURE_SIGNAL_CODES } from '../../../src/ports/offer-reader';
import { bubblePalette } from '../../../src/ui/tokens';

const ANDROID_DIRECTORY = 'modules/offer-reader/android/src/main';
const QUOTED_TEXT = /["'](\w+)["']/g;

const kotlin = readSources([
  ...listKotlinFiles(ANDROID_DIRECTORY),
  ...listKotlinFiles('modules/offer-reader/core'),
]);
const typeScript = readSources([
  'modules/offer-reader/index.ts',
  'src/ports/offer-reader.ts',
  'src/domain/offer.ts',
  'src/domain/verdict.ts',
]);

function listKotlinFiles(directory: string): string[] {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return names.filter((name) => name.endsWith('.kt')).map((name) => join(directory, name));
}

function readSources(paths: string[]): string {
  return paths.map((path) => readFileSync(path, 'utf8')).join('\n');
}

/** The first group of each match, sorted. Throws if there is none, so that two empty lists never pass as equal. */
function findAll(source: string, pattern: RegExp): string[] {
  const groups = [...source.matchAll(pattern)].map((match) => match[1]);
  if (groups.length === 0) throw new Error(`No match for ${pattern}`);
  return groups.sort();
}

/** The text from `heading` to the next closing bracket at the start of a line. */
const findBlock = (source: string, heading: string) =>
  findAll(source, new RegExp(`${heading}\\b(.*?)\\n[})]`, 'gs'))[0];
const listFields = (name: string) => findAll(findBlock(typeScript, `interface ${name}`), /^ {2}(\w+):/gm);
const listUnionMembers = (name: string) =>
  findAll(findAll(typeScript, new RegExp(`type ${name} = (.*);`, 'g'))[0], QUOTED_TEXT);
const listDecodedFields = (heading: string) =>
  findAll(findBlock(kotlin, heading), /source\.get\w+\("(\w+)"/g);
const listEnumCodes = (name: string) => findAll(findBlock(kotlin, `enum class ${name}`), QUOTED_TEXT);

function listSignatures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)]
    .map(([, name, parameters = '']) => `${name}(${parameters.match(/\w+(?=: (?!Promise))/g) ?? ''})`)
    .sort();
}

describe('Kotlin and TypeScript agree on', () => {
  test('the module name', () => {
    expect(findAll(kotlin, /\bName\("(\w+)"\)/g)).toEqual(
      findAll(typeScript, /requireNativeModule<\w+>\('(\w+)'\)/g),
    );
  });

  test('the functions and their parameters', () => {
    const declarations = ['OfferReader', 'OfferReaderModule'].map((name) =>
      findBlock(typeScript, `interface ${name}`),
    );
    const expected = listSignatures(declarations.join('\n'), /^ {2}(?!add\w*Listener)(\w+)\((.*)\):/gm);

    expect(expected).toContain('showOffer(offer,content)');
    expect(listSignatures(kotlin, /Function\("(\w+)"\) \{(.* ->)?/g)).toEqual(expected);
  });

  test('which functions return a promise', () => {
    expect(findAll(kotlin, /AsyncFunction\("(\w+)"/g)).toEqual(findAll(typeScript, /(\w+)\(.*\): Promise</g));
  });

  test('the event names', () => {
    const constantNames = findAll(kotlin, /\bEvents\((.*)\)/g)[0].replaceAll(', ', '|');

    expect(findAll(kotlin, new RegExp(`val (?:${constantNames}) = "(\\w+)"`, 'g'))).toEqual(
      listUnionMembers('EventName'),
    );
  });

  test('the six fields of an offer, in both directions', () => {
    expect(listFields('Offer')).toHaveLength(6);
    expect(findAll(findBlock(kotlin, 'fun toEventBody'), QUOTED_TEXT)).toEqual(listFields('Offer'));
    expect(listDecodedFields('fun decodeOffer')).toEqual(listFields('Offer'));
  });

  test.each([
    'CaptureConfig',
    'CaptureLabels',
    'SessionStatus',
    'OfferContent',
    'BreakdownRow',
    'BubblePalette',
  ])('the fields of %s', (name) => {
    expect(listDecodedFields(`class ${name}`)).toEqual(listFields(name));
  });

  test.each(['CaptureResult', 'OverlayPermission'])('the values of %s', (name) => {
    expect(listEnumCodes(name)).toEqual(listUnionMembers(name));
  });

  test('the verdicts', () => {
    const names = findAll(kotlin, /enum class Verdict \{ (.*) \}/g)[0];

    expect(names.toLowerCase().split(', ')).toEqual(listUnionMembers('Verdict'));
  });

  test('the signal codes', () => {
    expect(listEnumCodes('BubbleSignal')).toEqual([...BUBBLE_SIGNAL_CODES].sort());
    expect(listEnumCodes('CaptureSignal')).toEqual([...CAPTURE_SIGNAL_CODES].sort());
  });

  test('the format of colours', () => {
    for (const color of Object.values(bubblePalette)) expect(color).toMatch(/^#[0-9A-F]{6}$/i);
  });
});

describe('the Kotlin sources', () => {
  test('declare every name that they import from the project', () => {
    const declaredNames = findAll(
      kotlin,
      /\b(?:class|interface|object|val|fun(?! interface)) (?:[\w<>]+\.)?(\w+)/g,
    );
    const importedNames = findAll(kotlin, /^import app\.rinde\.[\w.]+\.(\w+)$/gm);

    expect(importedNames.filter((name) => name !== 'R' && !declaredNames.includes(name))).toEqual([]);
  });

  test.each(findAll(kotlin, /R\.drawable\.(\w+)/g))('have the drawable %s', (name) => {
    expect(existsSync(join(ANDROID_DIRECTORY, `res/drawable/${name}.xml`))).toBe(true);
  });

  test('use no file, network or console API', () => {
    expect(
      kotlin.match(/java\.(io|net|nio\.file)\.\w+|okhttp|openFileOutput|println|printStackTrace/g),
    ).toBeNull();
  });

  test('log only a failed start', () => {
    expect(findAll(kotlin, /\bLog\.\w+\((.*?)\)/g)).toEqual(['"OfferReader", "Capture failed to start", it']);
  });
});
