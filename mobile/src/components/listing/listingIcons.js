const BUSINESS_TYPE_ICONS = {
  salon: 'cut-outline',
  barbershop: 'cut-outline',
  tattoo_studio: 'color-palette-outline',
  spa: 'leaf-outline',
  nail_shop: 'hand-left-outline',
  other: 'sparkles-outline',
};

/** Returns the icon that replaces the photo of a listing that has none. */
export function getListingIcon(listing) {
  return BUSINESS_TYPE_ICONS[listing.business.type];
}
