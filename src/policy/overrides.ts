import { z } from 'zod';

const span = z.object({ from: z.number(), until: z.number() });

/** Choices that end by themselves, and so are no part of a backup. */
export const overridesSchema = z.object({
  /** Holds for the one stay on a network that began at `joinedAt`. */
  manualProfile: z.object({ profileId: z.string(), joinedAt: z.number() }).nullable().default(null),
  /** Tracker lists rest, for one app or (null) for all. */
  pauses: z.array(span.extend({ appId: z.string().nullable() })).default([]),
  /** A domain is let through for one app, to see whether that mends it. */
  briefAllows: z.array(span.extend({ appId: z.string(), domain: z.string() })).default([]),
});

export type Overrides = z.output<typeof overridesSchema>;

export const NO_OVERRIDES: Overrides = overridesSchema.parse({});

/** The same object if nothing has ended. What has ended must not return with the clock. */
export function withoutEnded(overrides: Overrides, now: number, joinedAt: number): Overrides {
  const { manualProfile, pauses, briefAllows } = overrides;
  const isRunning = ({ from, until }: z.output<typeof span>) => from <= now && now < until;
  const hasLapsed = manualProfile !== null && manualProfile.joinedAt !== joinedAt;
  if (!hasLapsed && pauses.every(isRunning) && briefAllows.every(isRunning)) return overrides;
  return {
    manualProfile: hasLapsed ? null : manualProfile,
    pauses: pauses.filter(isRunning),
    briefAllows: briefAllows.filter(isRunning),
  };
}
