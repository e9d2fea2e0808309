// The sprites are OpenMoji (https://openmoji.org, CC BY-SA 4.0) and the files in ./drawings, which take precedence.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { COLOR_WORDS, splitWords, STOP_WORDS, SYNONYMS } from './vocabulary';

const OPENMOJI_DIRECTORY = path.dirname(require.resolve('openmoji/package.json'));
const DRAWINGS_DIRECTORY = path.join(__dirname, 'drawings');
const EXCLUDED_CATEGORY = /flag|component|symbol|brand|ui-element|regional|interaction|emergency|family/;
const FALLBACK_SPRITE_NAMES = ['sparkles', 'wrapped gift', 'glowing star'];
const MAX_PHRASE_LENGTH = 3;

export type CatalogEntry = { name: string; category: string; tags: string[]; filePath: string };

/** A thing that the user named. Successive versions use successive `entries`. */
export type Subject = { entries: CatalogEntry[]; color?: string };

type OpenMojiRecord = Record<
  'emoji' | 'hexcode' | 'group' | 'subgroups' | 'annotation' | 'tags' | 'openmoji_tags' | 'skintone',
  string
>;

const ENTRIES_BY_NAME = new Map([...listOpenMojiEntries(), ...listDrawingEntries()].map(entry => [entry.name, entry]));
/** A shorter name is usually the more general thing. */
const ENTRIES_BY_NAME_LENGTH = [...ENTRIES_BY_NAME.values()].sort(
  (first, second) => first.name.length - second.name.length,
);

/** The things that `text` names exactly, in order. */
export function findNamedSubjects(text: string): Subject[] {
  const words = splitWords(text);
  const subjects: Subject[] = [];
  let previousEnd = 0;
  for (let start = 0; start < words.length; start = Math.max(start + 1, previousEnd)) {
    for (let end = Math.min(words.length, start + MAX_PHRASE_LENGTH); end > start; end--) {
      const entries = findExactEntries(words.slice(start, end).join(' '));
      if (entries.length === 0) continue;
      subjects.push({ entries, color: findColor(words.slice(previousEnd, end)) });
      previousEnd = end;
      break;
    }
  }
  return subjects;
}

/** The first thing that `text` names, or else the nearest match, or else a generic picture. */
export function findSubject(text: string): Subject {
  const [namedSubject] = findNamedSubjects(text);
  if (namedSubject) return namedSubject;
  const words = splitWords(text);
  // A noun follows its adjectives, so later words are tried first.
  const [nearestEntry] = words
    .filter(word => !STOP_WORDS.has(word))
    .reverse()
    .flatMap(listSingularForms)
    .flatMap(word => findNearestEntry(word) ?? []);
  return { entries: nearestEntry ? [nearestEntry] : getEntries(FALLBACK_SPRITE_NAMES), color: findColor(words) };
}

function findExactEntries(phrase: string): CatalogEntry[] {
  if (STOP_WORDS.has(phrase)) return [];
  const candidates = listSingularForms(phrase).map(form => getEntries(SYNONYMS.get(form) ?? [form]));
  return candidates.find(entries => entries.length > 0) ?? [];
}

function findNearestEntry(word: string): CatalogEntry | undefined {
  return (
    ENTRIES_BY_NAME_LENGTH.find(({ name }) => name.endsWith(` ${word}`)) ??
    ENTRIES_BY_NAME_LENGTH.find(({ name, tags }) => tags.includes(word) || name.startsWith(`${word} `))
  );
}

function findColor(words: string[]): string | undefined {
  return words.map(word => COLOR_WORDS.get(word)).find(Boolean);
}

function listSingularForms(phrase: string): string[] {
  return [phrase, phrase.replace(/s$/, ''), phrase.replace(/es$/, ''), phrase.replace(/ies$/, 'y')];
}

function getEntries(names: string[]): CatalogEntry[] {
  return names.flatMap(name => ENTRIES_BY_NAME.get(name) ?? []);
}

function listOpenMojiEntries(): CatalogEntry[] {
  const records = JSON.parse(
    readFileSync(path.join(OPENMOJI_DIRECTORY, 'data/openmoji.json'), 'utf8'),
  ) as OpenMojiRecord[];
  return records
    .filter(record => record.skintone === '')
    .map(record => ({
      name: splitWords(record.annotation).join(' '),
      category: `${record.group}/${record.subgroups}`,
      tags: splitWords(`${record.tags} ${record.openmoji_tags} ${record.emoji}`),
      filePath: path.join(OPENMOJI_DIRECTORY, 'color/svg', `${record.hexcode}.svg`),
    }))
    .filter(({ category }) => !EXCLUDED_CATEGORY.test(category));
}

function listDrawingEntries(): CatalogEntry[] {
  return readdirSync(DRAWINGS_DIRECTORY).map(fileName => ({
    name: splitWords(path.parse(fileName).name).join(' '),
    category: 'drawing',
    tags: [],
    filePath: path.join(DRAWINGS_DIRECTORY, fileName),
  }));
}
