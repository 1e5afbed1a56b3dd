export type LayoutDirection = 'ltr' | 'rtl';

export interface LayoutDirectionService {
  /** Passes the direction of the UI language to the platform. */
  setDirection(direction: LayoutDirection): void;
}
