export const PHOTO_SIDE = 2048;
export const PHOTO_QUALITY = 0.8;
export const LOGO_SIDE = 320;
