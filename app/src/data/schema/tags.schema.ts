export const tagsV3 = ``;
