import { mediaIdSchema } from '@chairwell/common/schemas/mediaSchemas.js';
import { profileSchema } from '@chairwell/common/schemas/profileSchemas.js';
import * as z from 'zod';
import { useProfileSave } from './useProfile';
import { useRadiusOptions } from './useRadiusOptions';
import { useValidatedForm } from './useValidatedForm';

const DEFAULT_RADIUS_OPTION_INDEX = 2;

// The server attaches these files by itself. They are form fields so that an unfinished one prevents the save.
const uploadsSchema = z.array(mediaIdSchema);
const formSchema = profileSchema.extend({
  location: z.object({}),
  portfolioUploads: uploadsSchema,
  resumeUploads: uploadsSchema,
  certificationUploads: uploadsSchema,
});

function buildDefaultValues(profile, defaultRadiusKm) {
  return {
    avatarMediaId: profile?.avatarMediaId ?? null,
    displayName: profile?.displayName ?? '',
    primaryProfession: profile?.primaryProfession ?? null,
    professions: profile?.professions ?? [],
    customProfessionLabel: profile?.customProfessionLabel ?? '',
    location: profile ? { label: profile.placeLabel, lat: profile.lat, lng: profile.lng } : null,
    radiusKm: profile?.radiusKm ?? defaultRadiusKm,
    yearsExperience: String(profile?.yearsExperience ?? ''),
    bio: profile?.bio ?? '',
    spokenLanguages: profile?.spokenLanguages ?? [],
    instagramHandle: profile?.instagramHandle ?? '',
    licenses: profile?.licenses ?? [],
    portfolioUploads: [],
    resumeUploads: [],
    certificationUploads: [],
  };
}

function buildInput(values) {
  return {
    ...values,
    lat: values.location?.lat,
    lng: values.location?.lng,
    placeLabel: values.location?.label,
    yearsExperience: values.yearsExperience.trim() ? Number(values.yearsExperience) : null,
  };
}

/** Returns the form that edits `profile`, or that creates one if `profile` is absent. */
export function useProfileForm({ profile, onSaved }) {
  const profileSave = useProfileSave();
  const radiusOptions = useRadiusOptions();
  return useValidatedForm({
    schema: formSchema,
    defaultValues: buildDefaultValues(profile, radiusOptions[DEFAULT_RADIUS_OPTION_INDEX].value),
    buildInput,
    onSubmit: async (values) => {
      await profileSave.mutateAsync(profileSchema.parse(values));
      onSaved?.();
    },
  });
}
