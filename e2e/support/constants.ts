export const RIICHI_HAND = '123m 567m 345p 22s 67s +8s';

export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

/** An option of `toBeInViewport` that tolerates subpixel rounding. */
export const FULLY_VISIBLE = { ratio: 0.99 };
