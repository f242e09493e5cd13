/** On a phone FlashList's own cells mirror by themselves. */
export const ListCell = undefined;
