import {readFileSync} from 'node:fs';
import * as v from 'valibot';
import {changedSlot, defaultSlot, type EffectSlot} from '../../records/effectSlot';
import {EFFECT_KINDS, paramsOf} from '../../records/effectTable';
import {DEFAULT_PLAYBACK, playbackSchema} from '../../records/playback';
import {MIN_RANGE_MS} from '../../records/songLimits';

/** The output is held in memory: an hour is 1.4 GB. */
const MAX_SECONDS = 3600;

const positive = v.pipe(v.number(), v.gtValue(0));
const timeMs = v.pipe(v.number(), v.minValue(0));
const {speedPct, pitchSemitones, bassMuted} = playbackSchema.entries;

const effectSchema = v.pipe(
  v.strictObject({
    kind: v.picklist(EFFECT_KINDS),
    enabled: v.optional(v.boolean(), true),
    bpmSync: v.optional(v.boolean(), false),
    params: v.optional(v.record(v.string(), v.number()), {}),
  }),
  v.rawCheck(({dataset, addIssue}) => {
    if (dataset.typed) {
      const {kind, params} = dataset.value;
      const known = paramsOf(kind).map(([name]) => name);
      for (const name of Object.keys(params).filter(each => !known.includes(each))) {
        addIssue({message: `${kind} has no parameter "${name}", only ${known.join(', ')}`});
      }
    }
  }),
  v.transform((slot): EffectSlot => changedSlot(defaultSlot(slot.kind), slot)),
);

const jobSchema = v.strictObject({
  song: v.pipe(v.string(), v.nonEmpty()),
  seconds: v.pipe(positive, v.maxValue(MAX_SECONDS)),
  bpm: v.nullish(positive),
  beatsMs: v.optional(
    v.pipe(
      v.array(v.pipe(v.number(), v.finite())),
      v.minLength(2, 'At least two beats are needed'),
      v.check(
        beats => beats.every((ms, n) => n === 0 || ms > beats[n - 1]),
        'Each beat must come after the one before',
      ),
    ),
  ),
  startMs: v.optional(timeMs, 0),
  playback: v.optional(
    v.strictObject({
      speedPct: v.optional(speedPct, DEFAULT_PLAYBACK.speedPct),
      pitchSemitones: v.optional(pitchSemitones, DEFAULT_PLAYBACK.pitchSemitones),
      bassMuted: v.optional(bassMuted, DEFAULT_PLAYBACK.bassMuted),
    }),
    {},
  ),
  abLoop: v.optional(
    v.pipe(
      v.strictObject({
        aMs: v.optional(timeMs, 0),
        bMs: v.optional(timeMs),
        enabled: v.optional(v.boolean(), true),
      }),
      v.check(
        ({aMs, bMs, enabled}) => !enabled || bMs === undefined || bMs - aMs > MIN_RANGE_MS,
        `Loop too short: B must be more than ${MIN_RANGE_MS} ms after A`,
      ),
    ),
    {},
  ),
  effects: v.optional(
    v.pipe(
      v.array(effectSchema),
      v.check(
        slots => new Set(slots.map(slot => slot.kind)).size === slots.length,
        'Each kind of effect can be listed once',
      ),
    ),
    [],
  ),
});

export type Job = v.InferOutput<typeof jobSchema>;

function describe(issue: v.BaseIssue<unknown>): string {
  const field = v.getDotPath(issue) ?? 'job';
  if (issue.type === 'strict_object' && issue.path?.at(-1)?.origin === 'key') {
    return `${field}: ${issue.expected === 'never' ? 'There is no such field' : 'This is missing'}`;
  }
  return `${field}: ${issue.message}`;
}

export function readJob(path: string): Job {
  const text = readFileSync(path, 'utf8');
  const parsed = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson(), jobSchema), text);
  if (!parsed.success) {
    throw new Error([`${path} is not a valid job.`, ...parsed.issues.map(describe)].join('\n  '));
  }
  return parsed.output;
}
