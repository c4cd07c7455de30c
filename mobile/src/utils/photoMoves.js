function moveItem(items, fromIndex, toIndex) {
  const reorderedItems = items.filter((item, index) => index !== fromIndex);
  reorderedItems.splice(toIndex, 0, items[fromIndex]);
  return reorderedItems;
}

/** Returns the moves for the photo at `index`, each `{ name, icon, isAllowed, reorderedPhotos }`. */
export function listPhotoMoves(photos, index) {
  const moves = [
    { name: 'moveFirst', icon: 'star-outline', toIndex: 0 },
    { name: 'moveEarlier', icon: 'arrow-back', toIndex: Math.max(index - 1, 0) },
    { name: 'moveLater', icon: 'arrow-forward', toIndex: Math.min(index + 1, photos.length - 1) },
  ];
  return moves.map(({ name, icon, toIndex }) => ({
    name,
    icon,
    isAllowed: toIndex !== index,
    reorderedPhotos: moveItem(photos, index, toIndex),
  }));
}
