/** Returns the Web Mercator position of a point, from 0 at the west and north edges to 1. */
export function projectCoordinates({ lat, lng }) {
  return {
    worldX: lng / 360 + 0.5,
    worldY: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}
