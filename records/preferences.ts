import * as v from 'valibot';

const offUnlessSet = v.optional(v.boolean(), false);

export const preferencesSchema = v.object({
  followPitch: v.boolean(),
  snapToBeat: offUnlessSet,
  countIn: offUnlessSet,
  leftHanded: offUnlessSet,
  bypassEffects: offUnlessSet,
  theme: v.picklist(['dark', 'light']),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  followPitch: false,
  snapToBeat: false,
  countIn: false,
  leftHanded: false,
  bypassEffects: false,
  theme: 'dark',
};
