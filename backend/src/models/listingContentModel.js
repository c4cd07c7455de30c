import sql, { join, raw } from 'sql-template-tag';
import { executeStatement } from './database.js';

function buildContentRow(business, content) {
  return {
    business_id: business.id,
    lat: business.lat,
    lng: business.lng,
    time_zone: business.timeZone,
    currency: business.currency,
    kind: content.kind,
    title: content.title,
    description: content.description,
    profession: content.profession,
    custom_profession_label: content.customProfessionLabel,
    photo_media_ids: content.photoMediaIds,
    employment_type: content.employmentType,
    experience_level: content.experienceLevel,
    pay_type: content.payType,
    pay_min: content.payMin,
    pay_max: content.payMax,
    resume_required: content.resumeRequired ?? false,
    worker_classification: content.workerClassification,
    guaranteed_weekly_pay: content.guaranteedWeeklyPay,
    product_charge_percent: content.productChargePercent,
    benefits: content.benefits ?? [],
    space_type: content.spaceType,
    rent_amount: content.rentAmount,
    rent_period: content.rentPeriod,
    available_from: content.availableFrom,
    available_until: content.availableUntil,
    amenities: content.amenities ?? [],
  };
}

/** Returns the SQL value of `expires_at` that keeps a listing's expiry date when it moves to `timeZone`. */
function buildMovedExpiry(timeZone) {
  return sql`listings.expires_at AT TIME ZONE listings.time_zone AT TIME ZONE ${timeZone}`;
}

/** Inserts a draft, or replaces an existing listing's content. Returns false if another owner has `listingId`. */
export async function upsertListing(database, { listingId, business, content }) {
  const row = buildContentRow(business, content);
  const columns = raw(Object.keys(row).join(', '));
  const values = join(Object.values(row));
  const rowCount = await executeStatement(
    database,
    sql`
      INSERT INTO listings (id, owner_id, status, ${columns})
      VALUES (${listingId}, ${business.ownerId}, 'draft', ${values})
      ON CONFLICT (id) DO UPDATE
        SET (${columns}) = (${values}), expires_at = ${buildMovedExpiry(business.timeZone)}
        WHERE listings.owner_id = excluded.owner_id`,
  );
  return rowCount === 1;
}

export function moveBusinessListings(database, { id, lat, lng, timeZone }) {
  return executeStatement(
    database,
    sql`
      UPDATE listings
      SET lat = ${lat}, lng = ${lng}, time_zone = ${timeZone}, expires_at = ${buildMovedExpiry(timeZone)}
      WHERE business_id = ${id} AND (lat, lng, time_zone) <> (${lat}, ${lng}, ${timeZone})`,
  );
}
