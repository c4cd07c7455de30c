export const PROFESSIONS = [
  'hairstylist',
  'colorist',
  'barber',
  'tattoo_artist',
  'piercer',
  'nail_technician',
  'esthetician',
  'skincare_specialist',
  'lash_brow_artist',
  'makeup_artist',
  'massage_therapist',
  'other',
];
export const BUSINESS_TYPES = ['salon', 'barbershop', 'tattoo_studio', 'spa', 'nail_shop', 'other'];

export const LISTING_KINDS = ['job', 'rental'];
export const LISTING_STATUSES = ['draft', 'active', 'paused', 'closed', 'expired'];

export const EMPLOYMENT_TYPES = [
  'full_time',
  'part_time',
  'commission',
  'booth_rent',
  'contract',
  'freelance',
  'apprenticeship',
];
export const EXPERIENCE_LEVELS = ['entry', 'years_1_3', 'years_3_5', 'years_5_plus'];
export const PAY_TYPES = ['hourly', 'salary', 'commission', 'rent'];
export const WORKER_CLASSIFICATIONS = ['employee', 'independent_contractor'];
export const BENEFITS = [
  'clients_provided',
  'products_supplied',
  'education',
  'health_cover',
  'paid_time_off',
  'flexible_hours',
];

export const SPACE_TYPES = ['station', 'chair', 'booth', 'studio'];
export const RENT_PERIODS = ['day', 'week', 'month'];
export const AMENITIES = [
  'wifi',
  'parking',
  'utilities',
  'laundry',
  'shampoo_bowl',
  'backbar',
  'storage',
  'front_desk',
  'online_booking',
  'private_room',
  'sterilization',
  'all_hours_access',
  'wheelchair_access',
];
