import sql from 'sql-template-tag';
import { queryRow } from './database.js';
import { buildCredentialsReadableCondition, buildProfileReadableCondition } from './profileFragments.js';

const SHARED_PROFILE_COLUMNS = sql`
  user_id, display_name, primary_profession, professions, custom_profession_label, years_experience, bio,
  spoken_languages, instagram_handle, avatar_media_id, '/media/' || avatar_media_id AS avatar_path`;

const OWN_PROFILE_COLUMNS = sql`${SHARED_PROFILE_COLUMNS}, lat, lng, place_label, radius_km, licenses`;

export function findOwnProfile(database, userId) {
  return queryRow(database, sql`SELECT ${OWN_PROFILE_COLUMNS} FROM pro_profiles WHERE user_id = ${userId}`);
}

/** Returns the profile without its coordinates or typed address, or null if `viewerId` may not read it. */
export function findReadableProfile(database, { userId, viewerId }) {
  const proId = sql`pro_profiles.user_id`;
  return queryRow(
    database,
    sql`
      SELECT ${SHARED_PROFILE_COLUMNS}, city_label AS place_label,
        CASE WHEN ${buildCredentialsReadableCondition(proId, viewerId)} THEN licenses ELSE '[]' END AS licenses
      FROM pro_profiles
      WHERE user_id = ${userId} AND ${buildProfileReadableCondition(proId, viewerId)}`,
  );
}

export function upsertProfile(transaction, profile) {
  return queryRow(
    transaction,
    sql`
      INSERT INTO pro_profiles (
        user_id, display_name, primary_profession, professions, custom_profession_label, years_experience,
        bio, lat, lng, place_label, city_label, radius_km, avatar_media_id, licenses, spoken_languages,
        instagram_handle
      ) VALUES (
        ${profile.userId}, ${profile.displayName}, ${profile.primaryProfession}, ${profile.professions},
        ${profile.customProfessionLabel}, ${profile.yearsExperience}, ${profile.bio}, ${profile.lat},
        ${profile.lng}, ${profile.placeLabel}, ${profile.cityLabel}, ${profile.radiusKm},
        ${profile.avatarMediaId}, ${JSON.stringify(profile.licenses)}, ${profile.spokenLanguages},
        ${profile.instagramHandle}
      )
      ON CONFLICT (user_id) DO UPDATE SET
        display_name = excluded.display_name,
        primary_profession = excluded.primary_profession,
        professions = excluded.professions,
        custom_profession_label = excluded.custom_profession_label,
        years_experience = excluded.years_experience,
        bio = excluded.bio,
        lat = excluded.lat,
        lng = excluded.lng,
        place_label = excluded.place_label,
        city_label = excluded.city_label,
        radius_km = excluded.radius_km,
        avatar_media_id = excluded.avatar_media_id,
        licenses = excluded.licenses,
        spoken_languages = excluded.spoken_languages,
        instagram_handle = excluded.instagram_handle
      RETURNING ${OWN_PROFILE_COLUMNS}`,
  );
}
