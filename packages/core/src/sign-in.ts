export const signInCodeLength = 6;
export const signInCodeMinutes = 10;

export const roles = ['shopper', 'seller', 'operator'] as const;
