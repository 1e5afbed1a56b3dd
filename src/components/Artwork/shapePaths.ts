const STAR_VERTEX_COUNT = 16;

/** The radius at which the sides of two squares, 45° apart, cross. */
const STAR_INNER_RADIUS = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** The vertices of an eight-pointed star of `radius` around the origin. */
export function getStarPoints(radius: number): string {
  return Array.from({length: STAR_VERTEX_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / STAR_VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * STAR_INNER_RADIUS;
    return `${(distance * Math.cos(angle)).toFixed(2)},${(distance * Math.sin(angle)).toFixed(2)}`;
  }).join(' ');
}

/** The view box in which a star of radius 50 touches the edges. */
export const STAR_VIEW_BOX = '-50 -50 100 100';

/** A four-pointed sparkle of radius 1 around the origin. */
export const SPARKLE_PATH =
  'M0-1Q.15-.15 1 0Q.15.15 0 1Q-.15.15-1 0Q-.15-.15 0-1';

/** A crescent of radius 12 around the origin. */
export const CRESCENT_PATH =
  'M1-11.96A12 12 0 1 0 11.2 4.3A9.7 9.7 0 0 1 1-11.96z';
