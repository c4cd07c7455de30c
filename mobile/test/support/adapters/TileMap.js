export function TileMap() {
  return null;
}
