export const MIN_TIP_LENGTH = 10;
export const MAX_TIP_LENGTH = 2000;
export const MAX_ANSWER_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_BYTE_COUNT = 5 * 1024 ** 2;
