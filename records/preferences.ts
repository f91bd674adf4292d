import * as v from 'valibot';

export const preferencesSchema = v.object({
  followPitch: v.boolean(),
  theme: v.picklist(['dark', 'light']),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {followPitch: false, theme: 'dark'};
